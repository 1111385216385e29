export default function AffirmationsRoute(): null {
  return null;
}
