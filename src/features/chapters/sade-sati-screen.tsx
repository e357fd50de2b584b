export function SadeSatiScreen(): null {
  return null;
}
