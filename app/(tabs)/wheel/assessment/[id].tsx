export default function AssessmentRoute(): null {
  return null;
}
