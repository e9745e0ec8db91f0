const TIME_SLICE_MS = 50;

/** Returns a function for a long loop to await. It lets the screen paint and take taps once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  };
}
