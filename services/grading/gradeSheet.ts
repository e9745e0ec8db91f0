import { BLANK_ANSWER } from '@/constants/answers';
import type { Grade, Score, SheetMarks } from '@/types/results';
import type { Group, TestDefinition } from '@/types/tests';

import { scoreAnswers } from './scoreAnswers';

// Another key is suggested when it adds at least this many correct answers. Smaller gains are common by chance.
const MIN_SUGGESTION_GAIN = 4;
const MIN_SUGGESTION_GAIN_RATIO = 0.3;

export function scoreWithGroup(test: TestDefinition, answers: string, group: Group): Score {
  const key = test.keys[group];
  if (!key) throw new Error(`test.keys has no entry for group ${group}`);
  return scoreAnswers(answers, key, test);
}

/** Returns the uncertain questions that count: those within usedQuestionCount. */
export function getOpenQuestions(test: TestDefinition, marks: SheetMarks): number[] {
  return marks.uncertainQuestions.filter((questionNumber) => questionNumber <= test.usedQuestionCount);
}

function resolveGroup(test: TestDefinition, markedGroup: string): Group | null {
  if (markedGroup === BLANK_ANSWER && test.groups.length === 1) return test.groups[0];
  return test.groups.find((group) => group === markedGroup) ?? null;
}

function suggestGroup(test: TestDefinition, answers: string, group: Group, score: Score): Group | null {
  const minGain = Math.max(
    MIN_SUGGESTION_GAIN,
    Math.ceil(test.usedQuestionCount * MIN_SUGGESTION_GAIN_RATIO),
  );
  let requiredCorrectCount = score.correctCount + minGain;
  let suggestedGroup: Group | null = null;
  for (const otherGroup of test.groups) {
    // A blank answer gains nothing under another key, short of a cancelled question.
    if (otherGroup === group || requiredCorrectCount > test.usedQuestionCount - score.blankCount) continue;
    const { correctCount } = scoreWithGroup(test, answers, otherGroup);
    if (correctCount >= requiredCorrectCount) {
      suggestedGroup = otherGroup;
      requiredCorrectCount = correctCount + 1;
    }
  }
  return suggestedGroup;
}

export function gradeSheet(test: TestDefinition, marks: SheetMarks): Grade {
  const group = marks.group ?? resolveGroup(test, marks.markedGroup);
  const score = group && scoreWithGroup(test, marks.answers, group);
  const suggestedGroup =
    group && score && !marks.isGroupConfirmed ? suggestGroup(test, marks.answers, group, score) : null;
  const openQuestionCount = getOpenQuestions(test, marks).length;
  const studentFlagCount = marks.studentId === null ? 1 : 0;
  const groupFlagCount = group === null || suggestedGroup !== null ? 1 : 0;
  return {
    group,
    score,
    suggestedGroup,
    isProvisional: openQuestionCount > 0,
    flagCount: openQuestionCount + studentFlagCount + groupFlagCount,
  };
}
