export default function CompareRoute(): null {
  return null;
}
