export function PeriodsScreen(): null {
  return null;
}
