export default function ChooseRoute(): null {
  return null;
}
