import * as english from '../en';
import { createFormatter } from '../formatter';
import { resolveLanguage } from '../resolveLanguage';
import * as turkish from '../tr';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages) {
  const entries = flattenMessages(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('English and Turkish have the same keys', () => {
  expect(listKeys(turkish)).toEqual(listKeys(english));
});

test('English and Turkish have the same placeholders', () => {
  expect(getPlaceholdersByKey(turkish)).toEqual(getPlaceholdersByKey(english));
});

test.each([
  ['system', ['de', 'tr', 'en'], 'tr'],
  ['system', ['de'], 'en'],
  ['en', ['tr'], 'en'],
])('resolveLanguage(%s, %j) is %s', (setting, deviceLanguageCodes, expected) => {
  expect(resolveLanguage(setting, deviceLanguageCodes)).toBe(expected);
});

test.each([
  ['en', 'formatScore', 5500, '55.00'],
  ['tr', 'formatScore', 5500, '55,00'],
  ['en', 'formatNet', 11000, '11'],
  ['tr', 'formatNet', -1665, '−1,66'],
  ['tr', 'formatPercent', 0.5, '%50'],
  ['en', 'formatDate', '2027-01-10', '10 Jan 2027'],
  ['tr', 'formatDate', '2027-01-10', '10 Oca 2027'],
])('%s %s(%s) is %s', (language, methodName, value, expected) => {
  expect(createFormatter(language)[methodName](value)).toBe(expected);
});

test('compareNames follows the Turkish alphabet and numeric order', () => {
  const names = ['İpek', '10-A', 'Çağla', 'Işıl', '9-B', 'Cem'];

  expect(names.sort(createFormatter('tr').compareNames)).toEqual([
    '9-B',
    '10-A',
    'Cem',
    'Çağla',
    'Işıl',
    'İpek',
  ]);
});
