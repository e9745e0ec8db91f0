import fc from 'fast-check';

import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { loadNodeSkia } from '@/scripts/support/loadNodeSkia';
import { createFormPdf } from '@/services/forms/createFormPdf';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import { rasterizePdf } from '@/test/support/rasterizePdf';
import { createRandom } from '@/test/support/sheets/createRandom';
import { createContent, listMarks, markPage } from '@/test/support/sheets/markPage';
import { photographPage } from '@/test/support/sheets/photographPage';
import { printPage } from '@/test/support/sheets/printPage';
import { createFold, createKeyboard, createRod, createShadow } from '@/test/support/sheets/sceneEffects';

import { readSheet } from '../readSheet';

const content = { studentNumber: '00123', group: 'B', answers: 'ABCDABCD-BCDABCDABCD' };
const student = { number: '40718', name: 'Işıl Deneme', className: '9-B' };
const smallFrame = { width: 480, height: 640 };

let skia;
let pages;
let blankPage;
let namedPage;

beforeAll(async () => {
  skia = await loadNodeSkia();
  pages = await Promise.all(FORM_TEMPLATES.map(({ id }) => printPage(id)));
  blankPage = pages[0];
  namedPage = await printPage('q20-o4', student);
});

function readPage(page, marks, scene = {}) {
  const outcome = readSheet(skia, photographPage(markPage(page, marks), { ...smallFrame, ...scene }));
  return outcome.reading ?? outcome.reason;
}

function readContent(extraMarks, scene) {
  return readPage(blankPage, [...listMarks(blankPage.template, content), ...extraMarks], scene);
}

function getBubble(questionNumber, optionIndex) {
  return blankPage.template.questionRows[questionNumber - 1][optionIndex];
}

const exactReading = { templateId: 'q20-o4', ...content, uncertainQuestions: [] };

describe('readSheet', () => {
  it.each([72, 100, 200])('reads a form whose ink is at level 0, at %i dpi', async (dpi) => {
    const pdf = await createFormPdf({
      template: FORM_TEMPLATES[0],
      language: 'en',
      formsPerPage: 1,
      fonts: loadFormFonts(),
      students: [student],
    });

    expect(readSheet(skia, rasterizePdf(pdf, { dpi })).reading).toMatchObject({
      studentNumber: student.number,
      uncertainQuestions: [],
    });
  });

  it.each(FORM_TEMPLATES.map(({ id }, index) => [id, index]))(
    'reads the PDF of %s in perspective',
    (templateId, index) => {
      const { template } = pages[index];
      const expected = createContent(template, createRandom(index));
      const reading = readPage(pages[index], listMarks(template, expected), { tiltDegrees: 25 });
      expect(reading).toEqual({ templateId, ...expected, uncertainQuestions: [] });
    },
  );

  it('reads any content, pencil, pose and light exactly', () => {
    const scenes = fc.record({
      rotationDegrees: fc.integer({ min: 0, max: 359 }),
      tiltDegrees: fc.integer({ min: 0, max: 38 }),
      tiltAxisDegrees: fc.integer({ min: 0, max: 359 }),
      paperLevel: fc.integer({ min: 80, max: 245 }),
      rowPadding: fc.integer({ min: 0, max: 63 }),
    });
    fc.assert(
      fc.property(
        fc.nat(5),
        fc.nat(),
        fc.integer({ min: 20, max: 85 }),
        scenes,
        (pageIndex, seed, darknessPercent, scene) => {
          const { template } = pages[pageIndex];
          const expected = createContent(template, createRandom(seed));
          const marks = listMarks(template, expected, darknessPercent / 100);
          const reading = readPage(pages[pageIndex], marks, { ...scene, width: 720, height: 720 });
          expect(reading).toEqual({ templateId: template.id, ...expected, uncertainQuestions: [] });
        },
      ),
      { seed: 1, numRuns: 10, endOnFailure: true },
    );
  });

  it.each([
    ['a landscape frame with padded rows', { width: 640, height: 480, rotationDegrees: 93, rowPadding: 32 }],
    ['a hard shadow', { applyEffect: createShadow({ x: 60, y: 60 }, 35, 0.4) }],
    ['a fold', { bend: createFold(84, { x: 2, y: -2.5 }) }],
    ['a keyboard', { getDeskReflectance: createKeyboard(14), zoom: 0.75 }],
    ['dim light', { paperLevel: 50 }],
    ['pure white paper', { paperLevel: 255, noiseAmplitude: 0 }],
  ])('reads a sheet with %s', (_, scene) => {
    expect(readContent([], scene)).toEqual(exactReading);
  });

  it('reads light pencil on a named sheet', () => {
    const marks = listMarks(namedPage.template, { ...content, studentNumber: '' }, 0.18);
    expect(readPage(namedPage, marks)).toEqual({ ...exactReading, studentNumber: student.number });
  });

  it('reads an unanswered named sheet as blank', () => {
    expect(readPage(namedPage, [])).toEqual({
      ...exactReading,
      studentNumber: student.number,
      group: '-',
      answers: '-'.repeat(20),
    });
  });

  it('stores * for two filled bubbles', () => {
    expect(readContent([{ ...getBubble(1, 2), darkness: 0.5 }]).answers[0]).toBe('*');
  });

  it('keeps the answer beside an erasure', () => {
    expect(readContent([{ ...getBubble(1, 2), darkness: 0.12 }])).toEqual(exactReading);
  });

  it('flags a very light mark among dark ones', () => {
    expect(readContent([{ ...getBubble(9, 0), darkness: 0.12 }]).uncertainQuestions).toEqual([9]);
  });

  it('returns ? for a digit with a second, partly filled bubble', () => {
    const mark = { ...blankPage.template.studentNumberColumns[2][7], darkness: 0.5, radiusMm: 1 };
    expect(readContent([mark]).studentNumber).toBe('00?23');
  });

  it('returns ? for a doubled group', () => {
    expect(readContent([{ ...blankPage.template.groupBubbles[3], darkness: 0.5 }]).group).toBe('?');
  });

  it('never gives a wrong answer without a flag under a pen or a finger', () => {
    const rods = fc.tuple(
      fc.record({ x: fc.integer({ min: 48, max: 112 }), y: fc.integer({ min: 34, max: 98 }) }),
      fc.constantFrom(0, 30, 90, 300),
      fc.integer({ min: 3, max: 16 }),
      fc.constantFrom(1, 0.5, 0.1),
    );
    fc.assert(
      fc.property(rods, (rod) => {
        const reading = readContent([], { applyEffect: createRod(...rod) });
        if (typeof reading === 'string') return reading === 'covered' || reading === 'no_form';
        return [...reading.answers].every(
          (answer, index) =>
            answer === content.answers[index] || reading.uncertainQuestions.includes(index + 1),
        );
      }),
      { seed: 1, numRuns: 10, endOnFailure: true },
    );
  });
});
