import { UNREADABLE_MARK } from '@/constants/answers';

const UNREADABLE_DIGIT_COST = 1;
const SHIFT_COST = 2;
/** For a shift that drops a marked zero, as in "47000". */
const PADDED_SHIFT_COST = 3;
const WRONG_DIGIT_COST = 3;
const SWAP_COST = 3;

/** The largest distance that one marking mistake explains. */
export const MAX_SIMILAR_DISTANCE = 3;
/** Beyond two mistakes, one number is no more likely than another. */
const UNRELATED_DISTANCE = 2 * MAX_SIMILAR_DISTANCE + 1;

function compareColumns(markedNumber: string, number: string): number {
  const leadingZeroCount = number.search(/[^0]/);
  const wrongIndexes: number[] = [];
  let unreadableCost = 0;
  for (let index = 0; index < number.length; index++) {
    if (markedNumber[index] === UNREADABLE_MARK) {
      // Students often leave the columns of leading zeros blank.
      if (index >= leadingZeroCount) unreadableCost += UNREADABLE_DIGIT_COST;
    } else if (markedNumber[index] !== number[index]) {
      wrongIndexes.push(index);
    }
  }
  const [first, second] = wrongIndexes;
  const isSwap =
    wrongIndexes.length === 2 &&
    markedNumber[first] === number[second] &&
    markedNumber[second] === number[first];
  return unreadableCost + (isSwap ? SWAP_COST : wrongIndexes.length * WRONG_DIGIT_COST);
}

/**
 * Returns how unlikely it is that the student with number marked rawNumber: 0 for a match. It allows for unreadable,
 * wrong and swapped digits, and for a short number that starts too far left ("47???" or "47000" for 00047).
 */
export function measureNumberDistance(rawNumber: string, number: string): number {
  if (!/[1-9]/.test(rawNumber)) return UNRELATED_DISTANCE;
  let distance = compareColumns(rawNumber, number);
  let shiftedNumber = rawNumber;
  let shiftCost = SHIFT_COST;
  while (shiftedNumber.endsWith(UNREADABLE_MARK) || shiftedNumber.endsWith('0')) {
    if (shiftedNumber.endsWith('0')) shiftCost = PADDED_SHIFT_COST;
    shiftedNumber = `0${shiftedNumber.slice(0, -1)}`;
    distance = Math.min(distance, shiftCost + compareColumns(shiftedNumber, number));
  }
  return Math.min(distance, UNRELATED_DISTANCE);
}
