export function BirthDetailsScreen(): null {
  return null;
}
