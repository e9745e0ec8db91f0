export function ReadingSettings(): null {
  return null;
}
