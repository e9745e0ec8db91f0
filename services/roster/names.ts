import { MAX_NAME_LENGTH } from '@/constants/limits';

// Text below U+0300 is already composed. The test is cheaper than normalize(), which calls the platform.
const NEEDS_NORMALIZING = /[^ -~\u00a1-\u02ff]| {2}/;

/** Returns text in composed form, trimmed, with each run of whitespace as one space. */
export function normalizeName(text: string): string {
  if (!NEEDS_NORMALIZING.test(text)) return text.trim();
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** name must already be normalized. */
export function isValidName(name: string): boolean {
  return name.length > 0 && (name.length <= MAX_NAME_LENGTH || Array.from(name).length <= MAX_NAME_LENGTH);
}

/** Returns text in lower case without diacritics, so that "isil" matches "IŞIL". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/**
 * Returns a value that is equal for spellings of one class: "9b", "9/B" and "9-B".
 * Letter case follows Turkish, in which I and İ are different letters. "1-11" and "11-1" differ.
 */
export function getClassNameKey(name: string): string {
  const upperCaseName = name.normalize('NFC').replace(/i/g, 'İ').toUpperCase();
  return (upperCaseName.match(/\d+|[^\d\s\-–—/\\._]+/g) ?? [upperCaseName]).join(' ');
}
