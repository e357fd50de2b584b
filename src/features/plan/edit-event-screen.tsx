export function EditEventScreen(): null {
  return null;
}
