export function AreaGoals(_props: { areaId: string }): null {
  return null;
}
