export default function GoalRoute(): null {
  return null;
}
