export function NewEventScreen(): null {
  return null;
}
