import { decodeGrayFrame } from '@/dev/camera/decodeGrayFrame';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { CORNER_MARKERS } from '@/services/forms/geometry';
import { drawFrame } from '@/test/support/sheets/drawPictures';

import { renderSheetRegion } from '../renderSheetRegion';

// The form is upside down at one pixel per millimetre, and dark where its x is below 20.
const corners = CORNER_MARKERS.map(({ x, y }) => ({ x: 120 - x, y: 180 - y }));
const frame = drawFrame(120, 180, ({ x }) => (x > 100 ? 40 : 200));
const regionMm = { x: 10, y: 30, width: 20, height: 8 };

let skia;

beforeAll(async () => {
  skia = await loadNodeSkia();
});

function renderAndDecode(sourceFrame, region = regionMm) {
  return decodeGrayFrame(skia, renderSheetRegion(skia, sourceFrame, corners, region, 4));
}

describe('renderSheetRegion', () => {
  it('returns a JPEG', () => {
    expect([...renderSheetRegion(skia, frame, corners, regionMm, 4).subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  it('has pixelsPerMm pixels for each millimetre of regionMm', () => {
    expect(renderAndDecode(frame)).toMatchObject({ width: 80, height: 32 });
  });

  it('turns the region upright', () => {
    const { pixels } = renderAndDecode(frame);
    expect([pixels[0], pixels[79]]).toEqual([expect.closeTo(40, -1), expect.closeTo(200, -1)]);
  });

  it('is white outside the frame', () => {
    expect(renderAndDecode(frame, { ...regionMm, x: -10 }).pixels[0]).toBeCloseTo(255, -1);
  });

  it('accepts pixels at a byteOffset, with no padding after the last row', () => {
    const bytesPerRow = 128;
    const pixels = new Uint8Array(16 + bytesPerRow * 179 + 120).subarray(16);
    for (let row = 0; row < 180; row++) pixels.set(frame.pixels.subarray(0, 120), row * bytesPerRow);
    expect(renderAndDecode({ ...frame, bytesPerRow, pixels })).toEqual(renderAndDecode(frame));
  });
});

describe('decodeGrayFrame', () => {
  it('throws for bytes that are no image', () => {
    expect(() => decodeGrayFrame(skia, new Uint8Array(10))).toThrow('is not a JPEG or PNG image');
  });
});
