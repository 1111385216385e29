export default function ReviewRoute(): null {
  return null;
}
