import { decideField } from '../decideField';

const empty = { darkPixelRatio: 0, strength: 0, hasTrace: false };
const filled = { darkPixelRatio: 0.9, strength: 1, hasTrace: true };

describe('decideField', () => {
  it.each([
    [0.19, [], false],
    [0.2, [1], true],
    [0.44, [1], true],
    [0.45, [1], false],
  ])('for darkPixelRatio %f marks %j with isUncertain %s', (darkPixelRatio, markedIndexes, isUncertain) => {
    const fill = { darkPixelRatio, strength: 0.6, hasTrace: false };
    expect(decideField([empty, fill])).toEqual({ markedIndexes, isUncertain });
  });

  it('marks both of two filled bubbles', () => {
    expect(decideField([filled, empty, filled])).toEqual({ markedIndexes: [0, 2], isUncertain: false });
  });

  it('keeps the filled bubble and flags a partly filled one beside it', () => {
    const partial = { darkPixelRatio: 0.3, strength: 0.3, hasTrace: true };
    expect(decideField([partial, filled])).toEqual({ markedIndexes: [1], isUncertain: true });
  });

  it('ignores a clean erasure beside a filled bubble', () => {
    const erasure = { darkPixelRatio: 0.02, strength: 0.2, hasTrace: true };
    expect(decideField([erasure, filled])).toEqual({ markedIndexes: [1], isUncertain: false });
  });

  it('flags a trace in an otherwise blank field', () => {
    const trace = { darkPixelRatio: 0.02, strength: 0.2, hasTrace: true };
    expect(decideField([trace, empty])).toEqual({ markedIndexes: [], isUncertain: true });
  });

  it('flags a filled bubble at under half of the usual strength', () => {
    expect(decideField([{ ...filled, strength: 0.45 }, empty]).isUncertain).toBe(true);
  });
});
