import type { GROUPS } from '@/constants/answers';

import type { OptionCount, QuestionCount } from './forms';

export type Group = (typeof GROUPS)[number];

export const PENALTY_RULES = ['none', 'quarter', 'third'] as const;
export type PenaltyRule = (typeof PENALTY_RULES)[number];

/** One entry per row of the form: the accepted option letters (`B`, `AC`), CANCELLED_KEY, or `` when not set. */
export type AnswerKey = string[];
export type AnswerKeys = Partial<Record<Group, AnswerKey>>;

export interface TestDetails {
  schoolId: string;
  classIds: string[];
  name: string;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  questionCount: QuestionCount;
  optionCount: OptionCount;
  /** Rows after this count are stored, but neither scored nor flagged. */
  usedQuestionCount: number;
  groups: Group[];
  pointPerQuestion: number;
  penaltyRule: PenaltyRule;
}

export interface TestDefinition extends TestDetails {
  keys: AnswerKeys;
}

export interface Test extends TestDefinition {
  id: string;
  state: 'draft' | 'ready';
}
