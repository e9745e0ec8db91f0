import fc from 'fast-check';

import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { TYPE_CODE_CELLS } from '@/services/forms/geometry';
import { createRandom } from '@/test/support/sheets/createRandom';
import { drawFrame } from '@/test/support/sheets/drawPictures';
import { markPage } from '@/test/support/sheets/markPage';
import { photographPage } from '@/test/support/sheets/photographPage';
import { printPage } from '@/test/support/sheets/printPage';
import { createGlare, createRod } from '@/test/support/sheets/sceneEffects';

import { readSheet } from '../readSheet';

const smallFrame = { width: 480, height: 640 };

let skia;
let page;

beforeAll(async () => {
  skia = await loadNodeSkia();
  page = await printPage('q20-o4');
});

describe('readSheet', () => {
  it.each([
    ['too_far', 'a distant form', { zoom: 0.4 }],
    ['too_dark', 'an unlit form', { paperLevel: 14 }],
    ['blurred', 'a form out of focus', { blurPassCount: 16 }],
    ['glare', 'an overexposed form', { paperLevel: 400 }],
    ['glare', 'a reflection over the answers', { applyEffect: createGlare({ x: 80, y: 60 }, 35, 0.8) }],
    ['covered', 'a finger over the answers', { applyEffect: createRod({ x: 55, y: 48 }, 0, 18, 0.9) }],
    ['unknown_form', 'a mirrored form', { bend: ({ x, y }) => ({ x: 120 - x, y }) }],
    ['no_form', 'a cropped form', { zoom: 1.4 }],
  ])('returns %s for %s', (reason, _, scene) => {
    expect(readSheet(skia, photographPage(page, { ...smallFrame, ...scene }))).toEqual({
      status: 'rejected',
      reason,
    });
  });

  it('returns covered for a blot on the type code', () => {
    const blottedPage = markPage(page, [{ ...TYPE_CODE_CELLS[0], darkness: 0.9 }]);
    expect(readSheet(skia, photographPage(blottedPage, smallFrame)).reason).toBe('covered');
  });

  it.each([
    ['an empty', drawFrame(0, 0, () => 0)],
    ['a 1 × 1', drawFrame(1, 1, () => 128)],
    ['a one-row', drawFrame(5000, 1, ({ x }) => x)],
    ['a black', drawFrame(64, 64, () => 0)],
    ['a white', drawFrame(64, 64, () => 255)],
    ['a dotted', drawFrame(480, 640, ({ x, y }) => (x % 40 < 10 && y % 40 < 10 ? 0 : 255))],
  ])('rejects %s frame', (_, frame) => {
    expect(readSheet(skia, frame).status).toBe('rejected');
  });

  it('rejects noise of any size, grain and row padding', () => {
    const size = fc.integer({ min: 1, max: 300 });
    fc.assert(
      fc.property(
        size,
        size,
        fc.nat(40),
        fc.integer({ min: 1, max: 12 }),
        fc.nat(),
        (width, height, padding, grain, seed) => {
          const random = createRandom(seed);
          const levels = Array.from({ length: 4099 }, () => random(0, 256));
          const getLevel = ({ x, y }) =>
            levels[(Math.floor(y / grain) * 347 + Math.floor(x / grain)) % levels.length];
          const frame = { ...drawFrame(width + padding, height, getLevel), width };
          expect(readSheet(skia, frame).status).toBe('rejected');
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});
