export function watchPurchases(): () => void {
  return () => undefined;
}
