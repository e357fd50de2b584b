export function EditJournalEntryScreen(): null {
  return null;
}
