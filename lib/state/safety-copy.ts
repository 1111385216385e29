export function watchSafetyCopy(): () => void {
  return () => undefined;
}
