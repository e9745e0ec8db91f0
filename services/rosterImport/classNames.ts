import type { HeaderColumns } from './headerColumns';

import { getClassNameKey, normalizeName } from '@/services/roster/names';

export interface ClassLabel {
  name: string;
  /** The e-Okul programme, such as "AMP". Empty if there is none. */
  programme: string;
}

// The i flag does not pair "ı" with "I" or "i" with "İ", so the patterns list both.
const SINIF = 's[ıi]n[ıi]f[ıi]?';
const GRADE = `(?:(1[0-2]|[1-9])\\.?(?:\\s*${SINIF})?|(haz[ıi]rl[ıi]k)(?:\\s*${SINIF})?|ana\\s?${SINIF})`;
const GRADE_CELL = new RegExp(`^${GRADE}$`, 'i');
const E_OKUL_CLASS = new RegExp(
  `(?:\\b(\\d{1,2})\\s*\\.?\\s*${SINIF}|(haz[ıi]rl[ıi]k)\\s*${SINIF}|ana\\s?${SINIF})` +
    '([^/\\n]{0,60})/\\s*([^/\\n]{1,30}?)\\s*[şs]ubes[iİ]',
  'i',
);
const PROGRAMME_PREFIX = /^(?:.*(?:müdürlüğü|\/))?(.*)[-–]\s*$/i;

function formatClassName(gradeMatch: RegExpExecArray, section: string): string {
  const [, gradeNumber, preparatoryGrade] = gradeMatch;
  return `${gradeNumber ?? (preparatoryGrade ? 'Hazırlık' : 'Anasınıfı')}-${normalizeName(section)}`;
}

/** Finds a class such as "AL - 9. Sınıf / A Şubesi" in a title or a cell. */
export function parseEOkulClass(text: string): ClassLabel | null {
  // Collapsed whitespace also keeps the pattern from backtracking over long runs of spaces.
  const normalizedText = text.split('\n').map(normalizeName).filter(Boolean).join('\n');
  const match = E_OKUL_CLASS.exec(normalizedText);
  if (!match) return null;
  const [, , , gradeQualifier, section] = match;
  const linePrefix = normalizedText.slice(normalizedText.lastIndexOf('\n', match.index) + 1, match.index);
  const programme = PROGRAMME_PREFIX.exec(linePrefix.slice(-200))?.[1] ?? '';
  return {
    name: formatClassName(match, section),
    programme: normalizeName(`${programme} ${gradeQualifier.replace(/[-()]/g, ' ')}`),
  };
}

/** Returns the text of a record's class, joining a grade column ("9") and a section column ("B"). */
export function readClassText(cells: string[], columns: HeaderColumns): string {
  if (columns.class === undefined) return '';
  const classText = cells[columns.class] ?? '';
  const gradeIndex = columns.grade ?? columns.class;
  const sectionIndex = columns.section ?? columns.class;
  if (gradeIndex === sectionIndex) return classText;

  const section = cells[sectionIndex] ?? '';
  const gradeMatch = GRADE_CELL.exec(cells[gradeIndex] ?? '');
  if (!gradeMatch || !section) return classText;
  const sectionIncludesGrade = /^\d+\D/.test(section);
  return sectionIncludesGrade ? section : formatClassName(gradeMatch, section.replace(/[şs]ubes[iİ]$/i, ''));
}

export function parseClassText(classText: string): ClassLabel {
  const name = normalizeName(classText.replace(/^'/, ''));
  const isPlaceholder = /^[-–—./\s]*$/.test(name);
  return parseEOkulClass(name) ?? { name: isPlaceholder ? '' : name, programme: '' };
}

/** Names each label, with its programme where two programmes would otherwise share a name. */
export function resolveClassNames(labels: ClassLabel[]): Map<ClassLabel, string> {
  const programmesByKey = new Map<string, Set<string>>();
  const programmeSets = labels.map(({ name, programme }) => {
    const key = getClassNameKey(name);
    const programmes = programmesByKey.get(key) ?? new Set<string>();
    programmesByKey.set(key, programmes.add(programme));
    return programmes;
  });
  return new Map(
    labels.map((label, index) => [
      label,
      programmeSets[index].size > 1 ? `${label.programme} ${label.name}`.trim() : label.name,
    ]),
  );
}
