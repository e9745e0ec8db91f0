/** Returns the `YYYY-MM-DD` date that the phone's calendar shows at instant. */
export function toCalendarDate(instant: Date): string {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}
