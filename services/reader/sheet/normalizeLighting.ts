import { estimatePaperLevels, PAPER_GRID_HEIGHT, PAPER_GRID_WIDTH } from './estimatePaperLevels';
import { PIXELS_PER_MM, SHEET_HEIGHT, SHEET_WIDTH } from './sheetImage';

export interface Sheet {
  /** The warped pixels, four bytes each. */
  rgba: Uint8Array;
  /** Per pixel, how much darker it is than the paper around it: 0 for paper, 1 for black. */
  darkness: Float32Array;
  /** Per square millimetre, the luminance of the paper. */
  paperLevels: Uint8Array;
}

/** Divides the warped sheet by its paper level, interpolated bilinearly between cell centres. */
export function normalizeLighting(rgba: Uint8Array): Sheet {
  const paperLevels = estimatePaperLevels(rgba);
  const darkness = new Float32Array(SHEET_WIDTH * SHEET_HEIGHT);
  const lastCenterY = (PAPER_GRID_HEIGHT - 1) * PIXELS_PER_MM;
  for (let y = 0; y < lastCenterY; y++) {
    const lowerWeight = (y % PIXELS_PER_MM) / PIXELS_PER_MM;
    const upperWeight = 1 - lowerWeight;
    const firstCell = Math.floor(y / PIXELS_PER_MM) * PAPER_GRID_WIDTH;
    const rowEnd = firstCell + PAPER_GRID_WIDTH;
    // The first cell's centre is pixel (1, 1).
    let index = (y + 1) * SHEET_WIDTH + 1;
    let level = paperLevels[firstCell] || 1;
    for (let cell = firstCell + 1; cell < rowEnd; cell++, index += PIXELS_PER_MM) {
      const nextLevel =
        paperLevels[cell] * upperWeight + paperLevels[cell + PAPER_GRID_WIDTH] * lowerWeight || 1;
      const slope = (nextLevel - level) / PIXELS_PER_MM;
      const byteIndex = index * 4;
      // One line per pixel of the cell: an inner loop doubles this stage's time on Hermes.
      darkness[index] = 1 - rgba[byteIndex] / level;
      darkness[index + 1] = 1 - rgba[byteIndex + 4] / (level + slope);
      darkness[index + 2] = 1 - rgba[byteIndex + 8] / (nextLevel - slope);
      level = nextLevel;
    }
  }
  return { rgba, darkness, paperLevels };
}
