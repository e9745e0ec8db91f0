export function StudentScores(_props: { studentId: string }): null {
  return null;
}
