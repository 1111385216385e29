export default function AreaRoute(): null {
  return null;
}
