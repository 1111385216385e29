export default function HistoryRoute(): null {
  return null;
}
