export function ProSection(): null {
  return null;
}
