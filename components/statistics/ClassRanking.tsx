export function ClassRanking(_props: { classId: string }): null {
  return null;
}
