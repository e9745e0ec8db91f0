import { CANCELLED_KEY, OPTION_LETTERS } from '@/constants/answers';
import type { AnswerKeys, TestDetails } from '@/types/tests';

/** Returns one key per used group, with one entry per row of the form and only options that the form has. */
export function fitKeys(keys: AnswerKeys, { groups, questionCount, optionCount }: TestDetails): AnswerKeys {
  const letters = Array.from(OPTION_LETTERS.slice(0, optionCount));
  const fitEntry = (entry = ''): string =>
    entry === CANCELLED_KEY ? entry : letters.filter((letter) => entry.includes(letter)).join('');
  return Object.fromEntries(
    groups.map((group) => [
      group,
      Array.from({ length: questionCount }, (_, index) => fitEntry(keys[group]?.[index])),
    ]),
  );
}
