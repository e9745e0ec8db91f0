import { createFileName } from '../createFileName';

test('keeps Turkish letters and digits', () => {
  expect(createFileName(['9-B', 'Işık ünitesi', '2027-01-10'], 'xls')).toBe(
    '9-B-Işık-ünitesi-2027-01-10.xls',
  );
});

test('removes path separators and reserved characters', () => {
  expect(createFileName(['../9/B: "a" %20?'], 'pdf')).toBe('9-B-a-20.pdf');
});

test('uses the app name when no character remains', () => {
  expect(createFileName(['???'], 'xls')).toBe('Fourmark.xls');
});

test('truncates the stem to 60 characters', () => {
  expect(createFileName(['ş'.repeat(200)], 'xls')).toBe(`${'ş'.repeat(60)}.xls`);
});
