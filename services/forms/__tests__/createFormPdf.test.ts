import { PDFDocument } from 'pdf-lib';

import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { createFormPdf } from '@/services/forms/createFormPdf';
import { ALIGNMENT_MARKS, CORNER_MARKERS, TYPE_CODE_CELLS } from '@/services/forms/geometry';
import { CLASS_BOX_MM, NAME_BOX_MM } from '@/services/forms/regions';
import { FORM_TEMPLATES, getTemplate } from '@/services/forms/templates';
import { encodeTypeCode } from '@/services/forms/typeCode';
import { mapFormPointToPixels, rasterizePdf } from '@/test/support/rasterizePdf';

const WHITE = 255;
const SAMPLE_STEP_MM = 0.1;
const TEMPLATE = getTemplate('q40-o5');
const STUDENT = { number: '00123', name: 'Çağrı Işık', className: '9-B' };
const fonts = loadFormFonts();

function createPdf(options = {}) {
  return createFormPdf({ template: TEMPLATE, language: 'en', formsPerPage: 1, fonts, ...options });
}

/** Returns the gray levels inside a rectangle in form millimetres. */
function sampleRegion(frame, { x, y, width, height }, placement = {}) {
  const levels = [];
  for (let yOffset = 0; yOffset <= height; yOffset += SAMPLE_STEP_MM) {
    for (let xOffset = 0; xOffset <= width; xOffset += SAMPLE_STEP_MM) {
      const pixel = mapFormPointToPixels({ x: x + xOffset, y: y + yOffset }, placement);
      levels.push(frame.pixels[Math.floor(pixel.y) * frame.bytesPerRow + Math.floor(pixel.x)]);
    }
  }
  return levels;
}

function createSquare({ x, y }, size) {
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

function isSolid(frame, center, size, placement) {
  return sampleRegion(frame, createSquare(center, size), placement).every((level) => level < 100);
}

function isBlank(frame, region, placement) {
  return sampleRegion(frame, region, placement).every((level) => level === WHITE);
}

/** Checks the ring from 0.3 mm outside the square, which allows for pixel rounding, to the clearance. */
function hasClearZone(frame, center, size, clearance) {
  const outer = createSquare(center, size + 2 * clearance);
  const thickness = clearance - 0.3;
  return [
    { ...outer, height: thickness },
    { ...outer, width: thickness },
    { ...outer, height: thickness, y: outer.y + outer.height - thickness },
    { ...outer, width: thickness, x: outer.x + outer.width - thickness },
  ].every((side) => isBlank(frame, side));
}

function readFilledNumber(frame, placement) {
  return TEMPLATE.studentNumberColumns
    .flatMap((column) =>
      column.flatMap((bubble, digit) => (isSolid(frame, bubble, 2.5, placement) ? [digit] : [])),
    )
    .join('');
}

async function rasterizeNamedSheet(overrides) {
  return rasterizePdf(await createPdf({ students: [{ ...STUDENT, ...overrides }] }));
}

describe.each(FORM_TEMPLATES.flatMap(({ id }) => ['en', 'tr'].map((language) => [id, language])))(
  'the blank form %s in %s',
  (templateId, language) => {
    const template = getTemplate(templateId);
    let frame;

    beforeAll(async () => {
      frame = rasterizePdf(await createPdf({ template, language }));
    });

    it('prints the type code of its template', () => {
      const bits = TYPE_CODE_CELLS.map((cell) => (isSolid(frame, cell, 2.6) ? '1' : '0')).join('');

      expect(bits).toBe(encodeTypeCode(template.templateNumber));
    });

    it('keeps 2.5 mm clear around corner markers and 1.5 mm around the other squares', () => {
      expect([
        ...CORNER_MARKERS.filter((center) => !hasClearZone(frame, center, 7, 2.5)),
        ...[...ALIGNMENT_MARKS, ...TYPE_CODE_CELLS].filter((center) => !hasClearZone(frame, center, 3, 1.5)),
      ]).toEqual([]);
    });

    it('prints a light label and no dark pixel inside each bubble', () => {
      const bubbles = [
        ...template.studentNumberColumns,
        template.groupBubbles,
        ...template.questionRows,
      ].flat();

      const darkestLevels = bubbles.map((bubble) =>
        Math.min(...sampleRegion(frame, createSquare(bubble, 2.6))),
      );

      expect(Math.min(...darkestLevels)).toBeGreaterThan(140);
      expect(Math.max(...darkestLevels)).toBeLessThan(200);
    });
  },
);

describe.each([1, 2])('a page with formsPerPage %i', (formsPerPage) => {
  let pdf;

  beforeAll(async () => {
    pdf = await createPdf({ formsPerPage });
  });

  it('is one A4 portrait page', async () => {
    const sizes = (await PDFDocument.load(pdf)).getPages().map((page) => page.getSize());

    expect(sizes).toEqual([{ width: expect.closeTo(595.28), height: expect.closeTo(841.89) }]);
  });

  it('prints the corner markers and alignment marks of each form', () => {
    const frame = rasterizePdf(pdf);

    for (let slotIndex = 0; slotIndex < formsPerPage; slotIndex++) {
      const placement = { formsPerPage, slotIndex };
      expect(CORNER_MARKERS.filter((center) => !isSolid(frame, center, 6.6, placement))).toEqual([]);
      expect(ALIGNMENT_MARKS.filter((center) => !isSolid(frame, center, 2.6, placement))).toEqual([]);
    }
  });

  it('leaves a printer margin of 6 mm', () => {
    // One pixel is one millimetre at this resolution.
    const { width, height, pixels } = rasterizePdf(pdf, { dpi: 25.4 });

    const marginLevels = pixels.filter((_, index) => {
      const [x, y] = [index % width, Math.floor(index / width)];
      return Math.min(x, y, width - 1 - x, height - 1 - y) < 6;
    });

    expect(new Set(marginLevels)).toEqual(new Set([WHITE]));
  });
});

describe('named sheets', () => {
  const students = ['00123', '98765', '40404'].map((number) => ({ ...STUDENT, number }));

  it("fills each student's number on that student's sheet", async () => {
    const pdf = await createPdf({ formsPerPage: 2, students });

    const numbers = [1, 2].flatMap((pageNumber) => {
      const frame = rasterizePdf(pdf, { pageNumber });
      return [0, 1].map((slotIndex) => readFilledNumber(frame, { formsPerPage: 2, slotIndex }));
    });

    expect(numbers).toEqual(['00123', '98765', '40404', '']);
  });

  it('draws a distinct glyph for each Turkish letter', async () => {
    const letters = [...'çğıöşüÇĞİÖŞÜ?'];
    const pdf = await createPdf({ students: letters.map((name) => ({ ...STUDENT, name })) });

    const glyphImages = letters.map((_, index) =>
      sampleRegion(rasterizePdf(pdf, { pageNumber: index + 1 }), { ...NAME_BOX_MM, width: 8 }).join(),
    );

    expect(new Set(glyphImages).size).toBe(letters.length);
  });

  it.each([
    ['an ideograph', '漢'],
    ['an emoji', '😀'],
    ['a variation selector', '\ufe0f'],
    ['a lone surrogate', '\ud800'],
  ])('draws a question mark for %s, which the font lacks', async (_, character) => {
    const frame = await rasterizeNamedSheet({ name: `Li ${character}` });
    const expectedFrame = await rasterizeNamedSheet({ name: 'Li ?' });

    expect(Buffer.compare(frame.pixels, expectedFrame.pixels)).toBe(0);
  });

  it.each([
    ['name', NAME_BOX_MM],
    ['className', CLASS_BOX_MM],
  ])('keeps a %s of 80 wide characters inside its box', async (field, box) => {
    const frame = await rasterizeNamedSheet({ [field]: 'W'.repeat(80) });

    const rightPadding = { x: box.x + box.width - 1.6, y: box.y + 2, width: 1, height: box.height - 4 };
    expect(isBlank(frame, { ...rightPadding, x: rightPadding.x - 2 })).toBe(false);
    expect(isBlank(frame, rightPadding)).toBe(true);
  });

  it('prints testName under the title', async () => {
    const frame = rasterizePdf(await createPdf({ students: [STUDENT], testName: 'Midterm' }));

    expect(isBlank(frame, { x: 7, y: 4.5, width: 10, height: 3 })).toBe(false);
  });

  it('stores the blank form once for a class of 40', async () => {
    const singleSheet = await createPdf({ students: [STUDENT] });
    const classSheets = await createPdf({ students: Array(40).fill(STUDENT) });

    expect(classSheets.length).toBeLessThan(3 * singleSheet.length);
  });

  it.each(['123', '1234x'])('refuses the student number %s', async (number) => {
    await expect(createPdf({ students: [{ ...STUDENT, number }] })).rejects.toThrow('expected 5 digits');
  });

  it('refuses an empty list of students', async () => {
    await expect(createPdf({ students: [] })).rejects.toThrow('students.length is 0');
  });
});
