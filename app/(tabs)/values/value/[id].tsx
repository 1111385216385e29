export default function ValueRoute(): null {
  return null;
}
