import { createDefinition } from '@/test/support/testDefinitions';

import { createTestForm, parseTestForm } from '../testForm';

const FORM = createTestForm(createDefinition(), String);

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 4 ', 4],
  [',5', 0.5],
  ['', NaN],
  ['1,2,3', NaN],
  ['-1', NaN],
  ['1e2', NaN],
  ['0x10', NaN],
])('pointPerQuestion "%s" is %s', (text, expected) => {
  expect(parseTestForm({ ...FORM, pointPerQuestion: text }).pointPerQuestion).toBe(expected);
});

test('a full-length test stays full-length on a longer form', () => {
  expect(parseTestForm({ ...FORM, questionCount: 40 }).usedQuestionCount).toBe(40);
});

test('a shorter test keeps its usedQuestionCount on a longer form', () => {
  const form = createTestForm(createDefinition({ usedQuestionCount: 17 }), String);

  expect(parseTestForm({ ...form, questionCount: 40 }).usedQuestionCount).toBe(17);
});
