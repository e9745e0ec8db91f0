// Frames that carry their own reading, so that the scan logic is tested without pixels.

export const FRAME_INTERVAL_MS = 100;

const CORNERS = [
  { x: 100, y: 200 },
  { x: 600, y: 200 },
  { x: 600, y: 950 },
  { x: 100, y: 950 },
];

function createFrame(corners, outcome) {
  return {
    width: 2,
    height: 2,
    bytesPerRow: 2,
    pixels: new Uint8Array(4),
    mapToView: (points) => points,
    analysis: { corners, brightness: { paperLevel: 190, clippedRatio: 0 } },
    outcome,
  };
}

export const DESK_FRAME = createFrame(null, { status: 'rejected', reason: 'no_form' });

export function createSheetFrame(reading, offset = { x: 0, y: 0 }) {
  const corners = CORNERS.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
  return createFrame(corners, { status: 'read', reading, corners });
}

export function createRefusedFrame(reason) {
  return createFrame(CORNERS, { status: 'rejected', reason });
}

/** A lock's first frame and the six that complete its 600 ms. */
export function createLockFrames(reading) {
  return Array(7).fill(createSheetFrame(reading));
}

export const LEAVING_FRAMES = Array(3).fill(DESK_FRAME);

export const scriptedReader = {
  analyzeFrame: (frame) => frame.analysis,
  readSheet: (frame) => frame.outcome,
};

export function createManualClock() {
  let now = 1_800_000_000_000;
  return {
    now: () => now,
    advance(durationMs) {
      now += durationMs;
    },
  };
}
