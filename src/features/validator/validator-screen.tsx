export function ValidatorScreen(): null {
  return null;
}
