export default function YearRoute(): null {
  return null;
}
