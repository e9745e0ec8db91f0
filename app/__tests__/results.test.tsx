import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { createPictureKey, recordPicture } from '@/services/results/resultPictures';
import { listTestResults } from '@/services/results/resultQueries';
import { saveReading } from '@/services/results/saveReading';
import { getTest } from '@/services/tests/getTest';
import { updateTest } from '@/services/tests/saveTest';
import { renderApp } from '@/test/support/renderApp';

/** Opens the sample test's statistics, after saving SAMPLE_READING with each entry of readings as overrides. */
async function openTest(readings, prepare = (_storage, _results) => {}) {
  const { storage, seeded: testId } = await renderApp({
    seed(storage) {
      const { testId } = loadSampleClass(storage);
      prepare(
        storage,
        readings.map((overrides) => saveReading(storage, testId, { ...SAMPLE_READING, ...overrides })),
      );
      return testId;
    },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await pressText('Biology midterm');
  return { listResults: () => listTestResults(storage.database, testId) };
}

async function pressText(text) {
  await userEvent.press((await screen.findAllByText(text)).at(-1));
}

describe('Result detail', () => {
  test('acceptance 7: shows net 11 and score 55.00 for 12 correct, 4 wrong and 4 blank', async () => {
    await openTest([{}]);

    await pressText('Işıl Deneme');

    expect(screen.getByLabelText('Net 11')).toBeOnTheScreen();
    expect(screen.getByText('55.00')).toBeOnTheScreen();
  });

  test('shows points when pointPerQuestion is not 1', async () => {
    await openTest([{}], (storage, [{ testId }]) =>
      updateTest(storage, testId, { ...getTest(storage.database, testId), pointPerQuestion: 2.5 }),
    );

    await pressText('Işıl Deneme');

    expect(screen.getByText('27.5 of 50 points')).toBeOnTheScreen();
  });

  test('shows a stored sheet image to a teacher who is no longer a supporter', async () => {
    await openTest([{}], ({ database, createId }, [{ id }]) =>
      recordPicture(database, {
        key: createPictureKey(createId),
        resultId: id,
        kind: 'sheet',
        questionNumber: null,
      }),
    );
    await pressText('Işıl Deneme');

    await pressText('Sheet image');

    expect(screen.getByLabelText('The scanned sheet, with the marks that were read')).toBeOnTheScreen();
  });

  test('says so when the result is superseded', async () => {
    await openTest([{}, {}]);
    await pressText('Işıl Deneme');

    await pressText('Same answers');

    expect(screen.getByText('Replaced by another scan')).toBeOnTheScreen();
  });

  test('the delete dialog names the differing sheet that will count', async () => {
    await openTest([{}, { answers: SAMPLE_KEY }]);
    await pressText('Işıl Deneme');

    await userEvent.press(screen.getByLabelText('Delete result'));

    expect(screen.getByText(/other sheet with this number \(Score 55.00\) will count/)).toBeOnTheScreen();
  });
});

test('Review shows what each sheet of a dispute has in a differing question', async () => {
  await openTest([{ answers: `-${SAMPLE_KEY.slice(1)}` }, { answers: SAMPLE_KEY }]);

  await pressText('1 to review');

  expect(screen.getByText('Question 1: Blank')).toBeOnTheScreen();
  expect(screen.getByText('Question 1: B')).toBeOnTheScreen();
});

test('Review suggests the student who already has the answers of an unknown sheet', async () => {
  await openTest([{ studentNumber: '0012?' }, {}]);

  await pressText('1 to review');

  expect(screen.getByText(/^Scanned twice\?/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Işıl Deneme' })).toBeOnTheScreen();
});

test('a double tap in Review resolves one item', async () => {
  const { listResults } = await openTest([{ uncertainQuestions: [1, 2] }]);
  await pressText('2 to review');

  await act(async () => fireEvent.press(screen.getByText('Blank')));
  await act(async () => fireEvent.press(screen.getByText('Blank')));

  expect(screen.getByText('What is marked in question 2?')).toBeOnTheScreen();
  expect(listResults()).toMatchObject([{ uncertainQuestions: [2] }]);
});

test('manual entry refuses to save without a student', async () => {
  const { listResults } = await openTest([]);
  await pressText('Enter answers by hand');

  await pressText('Save result');

  expect(screen.getAllByText('Choose whose sheet this is')).not.toEqual([]);
  expect(listResults()).toEqual([]);
});
