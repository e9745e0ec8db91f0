import { createRing } from '@/services/reader/sampling';

import { PIXELS_PER_MM, SHEET_REGION_MM, SHEET_WIDTH } from './sheetImage';

export const PAPER_GRID_WIDTH = SHEET_REGION_MM.width;
export const PAPER_GRID_HEIGHT = SHEET_REGION_MM.height;

/** Applied in turn, these shifts span a 7 × 7 mm window, which is wider than an overfilled bubble. */
const WINDOW_SHIFTS = [1, 2, 3].flatMap((cellCount) => [cellCount, cellCount * PAPER_GRID_WIDTH]);

/** Paper levels that differ by more than this factor across a few millimetres are a shadow's edge. */
const SHADOW_EDGE_RATIO = 1.12;
const EDGE_PROBE_DISTANCE = 3;
/** Offsets that reach past a bubble, in 12 directions over half a turn. */
const CHORD_OFFSETS = createRing(5, 24)
  .slice(0, 12)
  .map(({ x, y }) => Math.round(y) * PAPER_GRID_WIDTH + Math.round(x));

/** Reduces each square millimetre to the mean of its two diagonals, which suppresses noise. */
function downsample(rgba: Uint8Array): Uint8Array {
  const cells = new Uint8Array(PAPER_GRID_WIDTH * PAPER_GRID_HEIGHT);
  const rowBytes = SHEET_WIDTH * 4;
  for (let row = 0; row < PAPER_GRID_HEIGHT; row++) {
    let center = (row * PIXELS_PER_MM + 1) * rowBytes + 4;
    const rowEnd = (row + 1) * PAPER_GRID_WIDTH;
    for (let index = row * PAPER_GRID_WIDTH; index < rowEnd; index++, center += PIXELS_PER_MM * 4) {
      const above = center - rowBytes;
      const below = center + rowBytes;
      cells[index] =
        (rgba[above - 4] + rgba[above + 4] + rgba[center] + rgba[below - 4] + rgba[below + 4]) / 5 + 0.5;
    }
  }
  return cells;
}

function dilateBackward(cells: Uint8Array, shift: number): void {
  const end = cells.length - shift;
  for (let index = 0; index < end; index++) {
    const neighbor = cells[index + shift];
    if (neighbor > cells[index]) cells[index] = neighbor;
  }
}

function erodeForward(cells: Uint8Array, shift: number): void {
  for (let index = cells.length - 1; index >= shift; index--) {
    const neighbor = cells[index - shift];
    if (neighbor < cells[index]) cells[index] = neighbor;
  }
}

/**
 * Where a bubble lies on a shadow's edge, the closing fills it with the shadow's level. The chord that runs
 * along the edge has the true level at both ends, and every other chord has one darker end.
 */
function straightenShadowEdges(cells: Uint8Array): Uint8Array {
  const straightened = cells.slice();
  const margin = Math.max(...CHORD_OFFSETS);
  const end = cells.length - margin;
  const rowProbe = EDGE_PROBE_DISTANCE * PAPER_GRID_WIDTH;
  for (let index = margin; index < end; index++) {
    let level = cells[index];
    const litLevel = level * SHADOW_EDGE_RATIO;
    const isBesideLight =
      cells[index - EDGE_PROBE_DISTANCE] > litLevel ||
      cells[index + EDGE_PROBE_DISTANCE] > litLevel ||
      cells[index - rowProbe] > litLevel ||
      cells[index + rowProbe] > litLevel;
    if (!isBesideLight) continue;
    for (let chord = 0; chord < CHORD_OFFSETS.length; chord++) {
      const start = cells[index - CHORD_OFFSETS[chord]];
      const finish = cells[index + CHORD_OFFSETS[chord]];
      if (start > level && finish > level) level = start < finish ? start : finish;
    }
    straightened[index] = level;
  }
  return straightened;
}

/**
 * Returns the luminance of bare paper for each square millimetre of the warped sheet.
 * A morphological closing removes print and pencil, and keeps the edge of a shadow where it is.
 */
export function estimatePaperLevels(rgba: Uint8Array): Uint8Array {
  const cells = downsample(rgba);
  for (const shift of WINDOW_SHIFTS) dilateBackward(cells, shift);
  for (const shift of WINDOW_SHIFTS) erodeForward(cells, shift);
  return straightenShadowEdges(cells);
}

/** Returns the paper level at a pixel index of the warped sheet. */
export function getPaperLevel(paperLevels: Uint8Array, pixelIndex: number): number {
  const row = (pixelIndex / SHEET_WIDTH / PIXELS_PER_MM) | 0;
  const column = ((pixelIndex % SHEET_WIDTH) / PIXELS_PER_MM) | 0;
  return paperLevels[row * PAPER_GRID_WIDTH + column];
}
