import { OPTION_LETTERS } from '@/constants/answers';
import type { OptionCount } from '@/types/forms';

export function listOptionLetters(optionCount: OptionCount): string[] {
  return Array.from(OPTION_LETTERS.slice(0, optionCount));
}

/** questionNumber counts from 1. */
export function replaceAnswer(answers: string, questionNumber: number, answer: string): string {
  return answers.slice(0, questionNumber - 1) + answer + answers.slice(questionNumber);
}
