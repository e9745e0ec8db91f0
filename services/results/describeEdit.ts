import type { TFunction } from 'i18next';

import { BLANK_ANSWER, MULTIPLE_ANSWER } from '@/constants/answers';
import { getStudent } from '@/services/roster/students';
import type { Database } from '@/types/database';

import type { ResultEdit } from './editResult';

export function describeAnswer(t: TFunction, answer: string): string {
  if (answer === BLANK_ANSWER) return t('common.blank');
  return answer === MULTIPLE_ANSWER ? t('results.answers.multiple') : answer;
}

/** Returns the line that confirms edit to the teacher. */
export function describeEdit(t: TFunction, database: Database, edit: ResultEdit): string {
  switch (edit.kind) {
    case 'answer':
      return t('results.edit.answer', {
        number: edit.questionNumber,
        answer: describeAnswer(t, edit.answer),
      });
    case 'group':
      return t('results.edit.group', { group: edit.group });
    case 'student':
      return t('results.edit.student', { name: getStudent(database, edit.studentId)?.name });
    case 'keep':
    case 'delete':
      return t(`results.edit.${edit.kind}`);
  }
}
