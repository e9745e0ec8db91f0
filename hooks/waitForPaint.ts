/** Lets a busy state appear before work that blocks the JS thread: one frame commits it, and the next follows it. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(() => resolve())));
}
