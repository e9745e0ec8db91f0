import { getClassNameKey, isValidName, normalizeName } from '@/services/roster/names';
import type { ParsedRoster, PlannedClass, RosterImportOptions } from '@/types/rosterImport';

type TargetClass = Pick<PlannedClass, 'name' | 'classId'>;

/**
 * Maps each `RosterRow.className` to its class, with a `studentCount` of 0. Spellings of one name share
 * one object. The empty name has an entry only if the default class applies.
 */
export function planClasses(
  { rows, isEOkulList }: ParsedRoster,
  options: RosterImportOptions,
): Map<string, PlannedClass> {
  const { existingClasses, defaultClassId, classRenames } = options;
  const renames = new Map(Object.entries(classRenames));
  const targetsByKey = new Map<string, TargetClass>(
    existingClasses.map(({ id, name }) => [getClassNameKey(name), { name, classId: id }]),
  );
  const classesBySourceKey = new Map<string, PlannedClass>();

  function getPlannedClass(sourceName: string): PlannedClass {
    const sourceKey = getClassNameKey(sourceName);
    const knownClass = classesBySourceKey.get(sourceKey);
    if (knownClass) return knownClass;

    const newName = normalizeName(renames.get(sourceName) ?? '');
    const name = isValidName(newName) ? newName : sourceName;
    const targetKey = getClassNameKey(name);
    const target = targetsByKey.get(targetKey) ?? { name, classId: null };
    targetsByKey.set(targetKey, target);
    const plannedClass = { sourceName, ...target, studentCount: 0, isMerged: false };
    classesBySourceKey.set(sourceKey, plannedClass);
    return plannedClass;
  }

  const classesByRowName = new Map<string, PlannedClass>();
  rows.forEach(({ className, error }) => {
    if (!className || error || classesByRowName.has(className)) return;
    classesByRowName.set(className, getPlannedClass(className));
  });

  // A row without a class could belong to any class that the file names, or to an unrecognised e-Okul title.
  const defaultClass = existingClasses.find(({ id }) => id === defaultClassId);
  const defaultKey = defaultClass && getClassNameKey(defaultClass.name);
  const namesOtherClass = [...classesBySourceKey.keys()].some((sourceKey) => sourceKey !== defaultKey);
  if (defaultClass && !namesOtherClass && !isEOkulList) {
    classesByRowName.set('', getPlannedClass(defaultClass.name));
  }
  return classesByRowName;
}

/** Lists the classes that receive a student, and marks those that share their target. */
export function listFilledClasses(classesByRowName: Map<string, PlannedClass>): PlannedClass[] {
  const classes = [...new Set(classesByRowName.values())].filter(({ studentCount }) => studentCount > 0);
  const sourceCountsByName = new Map<string, number>();
  for (const { name } of classes) sourceCountsByName.set(name, (sourceCountsByName.get(name) ?? 0) + 1);
  return classes.map((plannedClass) => ({
    ...plannedClass,
    isMerged: sourceCountsByName.get(plannedClass.name) !== 1,
  }));
}
