export function MethodScreen(): null {
  return null;
}
