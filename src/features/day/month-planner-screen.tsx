export function MonthPlannerScreen(): null {
  return null;
}
