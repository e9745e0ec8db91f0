import fc from 'fast-check';
import Papa from 'papaparse';

import { listRows, parseFile } from './rosterFiles';

import { encodeWindows1254 } from '@/scripts/support/encodeWindows1254';

const PARAMETERS = { seed: 1254, numRuns: 300 };
const HEADERS = [
  ['number', 'name', 'class', 'notes'],
  ['ÖĞRENCİ NO', 'ADI SOYADI', 'SINIFI', 'Açıklama'],
];

const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'abzABZçğıöşüÇĞİÖŞÜ,;|"\'.-'),
  minLength: 1,
  maxLength: 10,
});
const studentArbitrary = fc.record({
  number: fc.integer({ min: 1, max: 99_999 }).map((number) => String(number).padStart(5, '0')),
  name: fc.array(wordArbitrary, { maxLength: 3 }).map((words) => ['Işıl', ...words].join(' ')),
  className: fc.constantFrom('9-B', '10-I', '10-İ', 'Hazırlık-A'),
  notes: fc.constantFrom('', 'a, b; c', 'two\nlines', '"quoted"'),
});
const formatArbitrary = fc.record({
  header: fc.constantFrom(...HEADERS),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  leadingRows: fc.subarray([['Class list, autumn; 2026'], [''], ['', '', '', '']]),
  numberPattern: fc.constantFrom('$&', '="$&"', "'$&", ' $& '),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  encode: fc.constantFrom(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\ufeff${text.normalize('NFD')}`),
    encodeWindows1254,
  ),
});

function writeFile(students, { header, columnOrder, leadingRows, numberPattern, encode, ...csvFormat }) {
  const rows = students.map(({ number, name, className, notes }) => {
    return [number.replace(/.+/, numberPattern), name, className, notes];
  });
  const orderedRows = [header, ...rows].map((cells) => columnOrder.map((index) => cells[index]));
  return encode(Papa.unparse([...leadingRows, ...orderedRows], csvFormat));
}

describe('parseRosterFile properties', () => {
  it('reads back any list in any accepted format', () => {
    const studentsArbitrary = fc.uniqueArray(studentArbitrary, {
      minLength: 1,
      selector: ({ number }) => number,
    });
    fc.assert(
      fc.property(studentsArbitrary, formatArbitrary, (students, format) => {
        const expectedRows = students.map(({ number, name, className }) => `${number}|${name}|${className}`);
        expect(listRows(writeFile(students, format))).toEqual(expectedRows);
      }),
      PARAMETERS,
    );
  });

  it('returns rows in line order, or a file error, for any sequence of fragments', () => {
    const fragments = [
      'no;ad;sınıf\n',
      'no;ad\n',
      '9. Sınıf / A Şubesi',
      'Toplam',
      '00123',
      '7',
      'Ada',
      ...';;"\n\n\r ',
    ];
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...fragments), maxLength: 60, size: 'max' }), (text) => {
        const lines = parseFile(text, false).roster?.rows.map(({ line }) => line) ?? [];
        expect(lines).toEqual([...new Set(lines)].sort((left, right) => left - right));
      }),
      PARAMETERS,
    );
  });
});
