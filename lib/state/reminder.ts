export function watchReminder(): () => void {
  return () => undefined;
}
