import { createStudent } from '@/services/roster/students';

import { createGradedTest } from '@/test/support/createGradedTest';

function listNumbers(entries) {
  return entries.map(({ student }) => student.number);
}

test('equal scores share a rank, and the next rank is skipped', async () => {
  const { getStatistics } = await createGradedTest({ sheets: ['A---', 'AB--', 'ABCD', 'AB--'] });

  expect(getStatistics().ranking.ranked.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test('equal scores are ordered by correctCount, and then by number', async () => {
  const { getStatistics } = await createGradedTest({
    keys: { A: Array.from('AAAAAA') },
    penaltyRule: 'quarter',
    sheets: ['A-----', 'A-----', 'AABBBB'],
  });

  expect(listNumbers(getStatistics().ranking.ranked)).toEqual(['00003', '00001', '00002']);
});

test('a student without a result is absent', async () => {
  const { getStatistics } = await createGradedTest({ sheets: ['ABCD'], studentCount: 3 });

  const { ranking } = getStatistics();

  expect(listNumbers(ranking.absent)).toEqual(['00002', '00003']);
  expect(ranking).toMatchObject({ scannedCount: 1, enrolledCount: 3 });
});

test('a student whose sheet has no group is pending, not absent', async () => {
  const { getStatistics, saveSheet } = await createGradedTest({ studentCount: 1 });

  saveSheet(1, 'ABCD', { group: '?' });

  expect(getStatistics().ranking).toMatchObject({
    ranked: [],
    pending: [{ student: { number: '00001' } }],
    absent: [],
  });
});

test('each sheet without a student is pending', async () => {
  const { getStatistics, saveSheet } = await createGradedTest({ studentCount: 1 });

  saveSheet('0000?', 'ABCD');
  saveSheet('99999', 'ABCD');

  expect(getStatistics().ranking.pending.map(({ result }) => result.rawNumber)).toEqual(['0000?', '99999']);
});

test('unassigned, unscored and replaced results change no figure', async () => {
  const { getStatistics, saveSheet } = await createGradedTest({ sheets: ['AB--'], studentCount: 2 });
  const { summary, groups } = getStatistics();

  saveSheet('99999', 'ABCD');
  saveSheet(2, 'ABCD', { group: '?' });
  saveSheet(1, 'EEEE');
  saveSheet(1, 'AB--');

  expect(getStatistics()).toMatchObject({ summary, groups });
});

test('classId ranks one class of a shared test', async () => {
  const { getStatistics, classIds } = await createGradedTest({
    classNames: ['9-A', '9-B'],
    sheets: ['ABCD', 'AB--', 'ABC-', 'A---'],
  });

  expect(getStatistics(classIds[1]).ranking.ranked).toMatchObject([
    { rank: 1, student: { number: '00002', className: '9-B' } },
    { rank: 2, student: { number: '00004', className: '9-B' } },
  ]);
});

test('a student who joins the class after the first result is not absent', async () => {
  const fixture = await createGradedTest({ sheets: ['ABCD'] });

  createStudent(fixture, { classId: fixture.classIds[0], number: '77', name: 'Umut Şenel' });

  expect(fixture.getStatistics().ranking.absent).toEqual([]);
});
