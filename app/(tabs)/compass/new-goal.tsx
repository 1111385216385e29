export default function NewGoalRoute(): null {
  return null;
}
