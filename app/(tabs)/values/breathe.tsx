export default function BreatheRoute(): null {
  return null;
}
