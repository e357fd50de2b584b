export function ChaptersScreen(): null {
  return null;
}
