export function createFakeCamera() {
  return { View: () => null };
}
