import { foldForSearch, getClassNameKey, isValidName, normalizeName } from '../names';

test('normalizeName composes letters and collapses whitespace', () => {
  expect(normalizeName('  Is\u0327ıl \u00a0 Deneme\n')).toBe('Işıl Deneme');
});

test.each([
  [0, false],
  [80, true],
  [81, false],
])('isValidName for %i characters is %s', (length, expected) => {
  expect(isValidName('ş'.repeat(length))).toBe(expected);
});

test('foldForSearch removes letter case and Turkish diacritics', () => {
  expect(foldForSearch('IŞIL İÇĞÖÜ ışıl')).toBe('isil icgou isil');
});

test.each(['9b', '9/B', '9 - b'])('getClassNameKey matches %s with 9-B', (name) => {
  expect(getClassNameKey(name)).toBe(getClassNameKey('9-B'));
});

test.each([
  ['10-I', '10-İ'],
  ['1-11', '11-1'],
])('getClassNameKey distinguishes %s from %s', (first, second) => {
  expect(getClassNameKey(first)).not.toBe(getClassNameKey(second));
});
