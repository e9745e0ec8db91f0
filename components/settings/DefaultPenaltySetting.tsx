export function DefaultPenaltySetting(): null {
  return null;
}
