import type { CsvRecord } from './csvRecords';

import { foldForSearch } from '@/services/roster/names';
import type { RosterColumn } from '@/types/rosterImport';

/** Cell indexes. Several columns can make up one name or one class. */
export interface HeaderColumns {
  number?: number;
  nameParts: number[];
  class?: number;
  grade?: number;
  section?: number;
}

// Labels without accents, punctuation or a "student" prefix, the most specific first.
const SCHOOL_NUMBER_LABELS = 'okulno okulnumarasi okulnumara schoolnumber schoolno'.split(' ');
const SHORT_NUMBER_LABELS = 'no nr num id #'.split(' ');
const NUMBER_LABELS = SCHOOL_NUMBER_LABELS.concat(
  'numarasi numara number nosu idnumber'.split(' '),
  SHORT_NUMBER_LABELS,
);
const FULL_NAME_LABELS = (
  'adisoyadi adsoyad adsoyadi adisoyad adivesoyadi advesoyad advesoyadi isimsoyisim isimsoyad soyadiadi ' +
  'fullname namesurname nameandsurname'
).split(' ');
const FIRST_NAME_LABELS = 'firstname givenname forename adi ad isim ismi name first'.split(' ');
const MIDDLE_NAME_LABELS = 'middlename ikinciadi ikinciad'.split(' ');
const SURNAME_LABELS = 'soyadi soyad soyisim soyismi surname lastname familyname last'.split(' ');
const CLASS_LABELS = (
  'sinifsube sinifisubesi sinifsubesi sinifisube sinifvesube sinifivesubesi sinif sinifi sinifadi ' +
  'class classname classsection classroom homeroom'
).split(' ');
const GRADE_LABELS = 'sinifseviyesi sinifduzeyi seviye gradelevel grade'.split(' ');
const SECTION_LABELS = 'sube subesi subeadi section'.split(' ');

const STUDENT_PREFIX = /^(?:ogrencinin|ogrenci|ogr|student's|student|pupil)/;
const SEQUENCE_SAMPLE_COUNT = 3;

interface Label {
  index: number;
  text: string;
  hasStudentPrefix: boolean;
}

function parseLabel(cell: string, index: number): Label {
  const foldedCell = foldForSearch(cell).replace(/^["\s]+|\((?:\d|required|zorunlu)[^)]*\)/g, '');
  const text = foldedCell.replace(STUDENT_PREFIX, '').replace(/[^a-z0-9#]/g, '');
  return { index, text, hasStudentPrefix: STUDENT_PREFIX.test(foldedCell) };
}

/** Prefers "Student no" to any label without the prefix, then the earliest of `acceptedTexts`. */
function findLabel(labels: Label[], acceptedTexts: string[]): Label | undefined {
  return labels
    .filter((label) => acceptedTexts.includes(label.text))
    .sort(
      (left, right) =>
        Number(right.hasStudentPrefix) - Number(left.hasStudentPrefix) ||
        acceptedTexts.indexOf(left.text) - acceptedTexts.indexOf(right.text) ||
        left.index - right.index,
    )[0];
}

function isSequenceColumn(label: Label, firstRecords: CsvRecord[]): boolean {
  return (
    firstRecords.length > 0 &&
    firstRecords.every(
      ({ cells }, rowIndex) => cells[label.index]?.replace(/\.0?$/, '') === `${rowIndex + 1}`,
    )
  );
}

/** A column that counts 1, 2, 3 is the student number only if its label says so. */
function findNumberLabel(labels: Label[], firstRecords: CsvRecord[]): Label | undefined {
  const bestLabel = findLabel(labels, NUMBER_LABELS);
  if (!bestLabel || bestLabel.hasStudentPrefix || SCHOOL_NUMBER_LABELS.includes(bestLabel.text))
    return bestLabel;
  const otherLabels = labels.filter((label) => !isSequenceColumn(label, firstRecords));
  return (
    findLabel(otherLabels, NUMBER_LABELS) ??
    (SHORT_NUMBER_LABELS.includes(bestLabel.text) ? undefined : bestLabel)
  );
}

function findNameParts(labels: Label[]): number[] {
  const fullName = findLabel(labels, FULL_NAME_LABELS);
  if (fullName) return [fullName.index];
  const surname = findLabel(labels, SURNAME_LABELS);
  const firstName =
    findLabel(labels, FIRST_NAME_LABELS) ?? labels.find((label) => label.hasStudentPrefix && !label.text);
  if (!firstName) return [];
  const middleName = findLabel(labels, MIDDLE_NAME_LABELS);
  return [firstName, middleName, surname].flatMap((label) => (label ? [label.index] : []));
}

/** Reads `records[recordIndex]` as a header. */
export function findHeaderColumns(records: CsvRecord[], recordIndex: number): HeaderColumns {
  const labels = records[recordIndex].cells.flatMap((cell, index) => (cell ? [parseLabel(cell, index)] : []));
  const firstRecords = records.slice(recordIndex + 1, recordIndex + 1 + SEQUENCE_SAMPLE_COUNT);
  const grade = findLabel(labels, GRADE_LABELS)?.index;
  const section = findLabel(labels, SECTION_LABELS)?.index;
  return {
    number: findNumberLabel(labels, firstRecords)?.index,
    nameParts: findNameParts(labels),
    class: findLabel(labels, CLASS_LABELS)?.index ?? section,
    grade,
    section,
  };
}

export function listMissingColumns(columns: HeaderColumns): RosterColumn[] {
  const missingColumns: RosterColumn[] = [];
  if (columns.number === undefined) missingColumns.push('number');
  if (columns.nameParts.length === 0) missingColumns.push('name');
  if (columns.class === undefined) missingColumns.push('class');
  return missingColumns;
}

export type StudentColumns = HeaderColumns & { number: number };

export function hasStudentColumns(columns: HeaderColumns): columns is StudentColumns {
  return columns.number !== undefined && columns.nameParts.length > 0;
}

export function listUsedIndexes(columns: StudentColumns): number[] {
  return [columns.number, ...columns.nameParts, columns.class, columns.grade, columns.section].filter(
    (index) => index !== undefined,
  );
}
