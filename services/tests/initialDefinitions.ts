import { MAX_NAME_LENGTH } from '@/constants/limits';
import { listClasses } from '@/services/roster/classes';
import { getSettings } from '@/services/settings/settings';
import type { Database } from '@/types/database';
import type { TestDefinition } from '@/types/tests';

/** The values that a new test starts with. It preselects classId, or else the only class. Requires a class to exist. */
export function getDefaultDefinition(database: Database, date: string, classId?: string): TestDefinition {
  const classes = listClasses(database);
  const selectedClass = classes.length === 1 ? classes[0] : classes.find(({ id }) => id === classId);
  return {
    schoolId: (selectedClass ?? classes[0]).schoolId,
    classIds: selectedClass ? [selectedClass.id] : [],
    name: '',
    date,
    questionCount: 20,
    optionCount: 5,
    usedQuestionCount: 20,
    groups: ['A'],
    pointPerQuestion: 1,
    penaltyRule: getSettings(database).penaltyRule,
    keys: {},
  };
}

/** Shortens the source's name when nameSuffix would not fit otherwise. */
export function duplicateDefinition(
  source: TestDefinition,
  date: string,
  nameSuffix: string,
): TestDefinition {
  const baseName = Array.from(source.name)
    .slice(0, MAX_NAME_LENGTH - nameSuffix.length - 1)
    .join('');
  return { ...source, date, name: `${baseName.trimEnd()} ${nameSuffix}` };
}
