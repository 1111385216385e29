export default function AssessRoute(): null {
  return null;
}
