export function NewJournalEntryScreen(): null {
  return null;
}
