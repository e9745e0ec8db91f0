import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { readSheet } from '@/services/reader/readSheet';

import { createSkiaFonts } from '../drawShapes';
import { renderDeskScene, renderPhotoScene, renderSheetScene } from '../renderScene';
import { SAMPLE_SHEETS } from '../sampleSheets';

let skia;
let fonts;

beforeAll(async () => {
  skia = await loadNodeSkia();
  fonts = createSkiaFonts(skia, loadFormFonts());
});

test.each(Object.entries(SAMPLE_SHEETS))('the reader reads "%s" as it was drawn', (_label, sheet) => {
  const { frame } = renderSheetScene(skia, fonts, sheet, 'en');

  expect(readSheet(skia, frame)).toMatchObject({ reading: sheet.reading });
});

test('the reader finds no form on the desk', () => {
  const { frame } = renderDeskScene(skia, fonts);

  expect(readSheet(skia, frame)).toEqual({ status: 'rejected', reason: 'no_form' });
});

test('the reader reads a picked photo', () => {
  const sheet = SAMPLE_SHEETS['Sample sheet'];
  const [, base64] = renderSheetScene(skia, fonts, sheet, 'tr').previewUri.split(',');

  const { frame } = renderPhotoScene(skia, Buffer.from(base64, 'base64'));

  expect(readSheet(skia, frame)).toMatchObject({ reading: sheet.reading });
});
