import { getPixelIndex } from '@/services/reader/sheet/sheetImage';
import { drawSheet, measureDistance } from '@/test/support/sheets/drawPictures';

import { calibrateLevels } from '../calibrateLevels';
import { findHiddenBubbles, findHiddenFields } from '../findHiddenBubbles';
import { locateBubbles } from '../locateBubbles';
import { createFillMeter } from '../measureFill';
import { listFields, sampleBubbles } from '../sampleBubbles';

// A template that the app does not have: one digit, a group and four questions, as rows of four bubbles.
const rows = [36, 48, 60, 72, 78, 96].map((y) => [50, 56, 62, 68].map((x) => ({ x, y })));
const [digitRow, groupRow, ...questionRows] = rows;
const template = { studentNumberColumns: [digitRow], groupBubbles: groupRow, questionRows };
const bubbles = rows.flat();

function drawBubbles({ marks = [], labelDarkness = 0.3, getCover = () => undefined }) {
  return drawSheet((position) => {
    const row = rows.find(([{ y }]) => position.y > y - 3 && position.y < y + 3);
    const bubble = row?.find((center) => measureDistance(position, center) < 2.45);
    if (getCover(position) !== undefined || !bubble) return getCover(position) ?? 0;
    const radius = measureDistance(position, bubble);
    const print = radius > 2.15 ? 0.5 : radius < 0.6 ? labelDarkness : 0;
    const pencil = marks.find(([center]) => center === bubble)?.[1] ?? 0;
    return 1 - (1 - print) * (1 - pencil);
  });
}

function measurePicture(picture, paperLevel = 200) {
  const darkness = drawBubbles(picture);
  const paperLevels = new Uint8Array(darkness.length).fill(paperLevel);
  const rgba = new Uint8Array(darkness.length * 4).map((_, index) => paperLevel * (1 - darkness[index >> 2]));
  const sheet = { rgba, darkness, paperLevels };
  const samples = sampleBubbles(sheet, getPixelIndex, template);
  return { sheet, samples, levels: calibrateLevels(samples) };
}

function listHiddenQuestions(picture, paperLevel) {
  const { sheet, samples, levels } = measurePicture(picture, paperLevel);
  const fields = listFields(samples);
  const hiddenFields = findHiddenFields(fields, findHiddenBubbles(sheet, fields, levels.empty));
  return samples.questions.flatMap((field, index) => (hiddenFields.has(field) ? [index + 1] : []));
}

const markEveryQuestion = (darkness) => questionRows.map((row) => [row[1], darkness]);

describe('locateBubbles', () => {
  it('corrects an error of 1 mm from the outlines', () => {
    const locatePixel = ({ x, y }) => getPixelIndex({ x, y: y + 1 });
    expect(locateBubbles(drawBubbles({}), locatePixel, bubbles)).toEqual(bubbles.map(getPixelIndex));
  });
});

describe('calibrateLevels', () => {
  it('takes answerContrast from the answers when the number is printed in black', () => {
    const { levels } = measurePicture({ marks: [[digitRow[0], 0.9], ...markEveryQuestion(0.2)] });
    expect(levels.answerContrast).toBeCloseTo(0.2, 1);
  });

  it('does not take answerContrast from a lone erasure', () => {
    const marks = [
      [digitRow[0], 0.9],
      [questionRows[0][0], 0.15],
    ];
    expect(measurePicture({ marks }).levels.answerContrast).toBeCloseTo(0.48);
  });
});

describe('createFillMeter', () => {
  it('tells light pencil from a darker label', () => {
    const { samples, levels } = measurePicture({ marks: markEveryQuestion(0.15), labelDarkness: 0.5 });
    const fills = samples.questions[0].map(createFillMeter(levels.empty, levels.answerContrast));
    expect(fills.map(({ darkPixelRatio }) => Math.round(darkPixelRatio))).toEqual([0, 1, 0, 0]);
  });
});

describe('findHiddenFields', () => {
  it('finds none on a sheet with a column of marks', () => {
    expect(listHiddenQuestions({ marks: markEveryQuestion(0.6) })).toEqual([]);
  });

  it('finds a bubble under a paper-grey object, and the row next to it', () => {
    const getCover = (position) => (measureDistance(position, questionRows[1][3]) < 3 ? 0 : undefined);
    expect(listHiddenQuestions({ getCover })).toEqual([2, 3]);
  });

  it('finds a bubble that is half covered', () => {
    const getCover = ({ x, y }) => (x > 68 && y > 90 ? 0 : undefined);
    expect(listHiddenQuestions({ getCover })).toEqual([4]);
  });

  it('finds a bubble under the tip of a pencil-grey pen', () => {
    const getCover = ({ x, y }) => (x > 66 && Math.abs(y - 96) < 2.2 ? 0.5 : undefined);
    expect(listHiddenQuestions({ marks: markEveryQuestion(0.5), getCover })).toEqual([4]);
  });

  it('finds every row when clipping has erased the labels', () => {
    expect(listHiddenQuestions({ labelDarkness: 0 }, 255)).toEqual([1, 2, 3, 4]);
  });

  it('finds none on white paper whose labels are visible', () => {
    expect(listHiddenQuestions({}, 255)).toEqual([]);
  });
});
