import { getTranslator } from '@/locales';

import { describeFileError, describeRowError } from '../errorMessages';

const t = getTranslator('en');

test('a missing_column message names each column', () => {
  const { cause } = describeFileError(t, { code: 'missing_column', columns: ['number', 'class'] });

  expect(cause).toBe('Column not found: Number, Class');
});

test('a too_many_rows message names the limit', () => {
  expect(describeFileError(t, { code: 'too_many_rows', maxRowCount: 5000 }).cause).toContain('5000');
});

test('a duplicate_number message names the earlier line', () => {
  expect(describeRowError(t, { code: 'duplicate_number', value: '00123', firstLine: 2 })).toMatch(
    /^00123 is also on line 2\./,
  );
});

test('a long cell is truncated', () => {
  expect(describeRowError(t, { code: 'invalid_number', value: 'x'.repeat(100_000) }).length).toBeLessThan(
    200,
  );
});

test('a cell with i18next syntax stays text', () => {
  const value = '$t(common.save) {{code}}';

  expect(describeRowError(t, { code: 'invalid_number', value })).toContain(value);
});
