import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { getTest } from '@/services/tests/getTest';
import { renderApp } from '@/test/support/renderApp';
import { changeTest, editSampleKey } from '@/test/support/testDefinitions';

// Stands in for the camera: pressing it delivers the reading.
let mockReading;
jest.mock('@/components/scan/SheetCapture', () => {
  const { Text } = jest.requireActual('react-native');
  return { SheetCapture: ({ onRead }) => <Text onPress={() => onRead(mockReading)}>Read sheet</Text> };
});

const press = (name) => userEvent.press(screen.getByRole('button', { name }));
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function pressBackKey() {
  const [, listener] = addBackListener.mock.lastCall;
  act(() => void listener());
}

async function openDraft(changes) {
  const { storage, seeded } = await renderApp({
    seed(seedStorage) {
      const sample = loadSampleClass(seedStorage);
      changeTest(seedStorage, sample.testId, changes);
      return sample;
    },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await userEvent.press(screen.getByText('Biology midterm'));
  return () => getTest(storage.database, seeded.testId);
}

async function scanKey(reading) {
  mockReading = { ...SAMPLE_READING, answers: SAMPLE_KEY, ...reading };
  await press('Scan a filled key sheet');
  await userEvent.press(screen.getByText(/read sheet/i));
}

test('Test edit shows an error beside an invalid field', async () => {
  await renderApp({ seed: loadSampleClass });
  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await press('Create a test');

  fireEvent.changeText(screen.getByLabelText('Questions used'), '21');
  await press('Next: answer key');

  expect(screen.getByText('Enter a number from 1 up to the form’s questions')).toBeOnTheScreen();
});

test('a refused Save opens the group with the first missing key', async () => {
  await openDraft({ groups: ['A', 'B'], keys: { A: editSampleKey({}), B: editSampleKey({ 7: '' }) } });
  await userEvent.press(screen.getByRole('tab', { name: /Group A/ }));

  await press('Save');

  expect(screen.getByRole('tab', { name: /Group B/ })).toBeSelected();
  expect(screen.getByLabelText('Question 7 needs a key')).toBeOnTheScreen();
});

test('the last key makes a draft ready', async () => {
  const getStoredTest = await openDraft({ keys: { A: editSampleKey({ 7: '' }) } });

  await userEvent.press(screen.getByLabelText('Question 7, C'));
  await press('Save');

  expect(getStoredTest()).toMatchObject({ state: 'ready', keys: { A: editSampleKey({ 7: 'C' }) } });
});

test('a scanned key leaves blank, doubled and uncertain rows empty', async () => {
  const getStoredTest = await openDraft({ keys: {} });

  await scanKey({ answers: `-*${SAMPLE_KEY.slice(2)}`, uncertainQuestions: [5] });
  await press('Use this key');
  await press('Save draft');

  expect(getStoredTest().keys.A).toEqual(editSampleKey({ 1: '', 2: '', 5: '' }));
});

test("a scanned key goes to the sheet's group when another tab is open", async () => {
  const getStoredTest = await openDraft({ groups: ['A', 'B'], keys: {} });

  await scanKey({ group: 'B' });
  expect(screen.getByText('The sheet is marked group B, but you had group A open.')).toBeOnTheScreen();
  await press('Use for group B');
  await press('Save draft');

  expect(getStoredTest().keys).toEqual({ A: Array(20).fill(''), B: editSampleKey({}) });
});

test('closing the confirmation leaves the key unchanged', async () => {
  await openDraft({ keys: {} });

  await scanKey({});
  await press('Close');

  expect(screen.getByText('0 of 20 entered')).toBeOnTheScreen();
});

test('the back key closes the key camera and keeps the entered keys', async () => {
  await openDraft({ keys: {} });
  await userEvent.press(screen.getByLabelText('Question 1, C'));
  await press('Scan a filled key sheet');

  pressBackKey();

  expect(screen.getByText('1 of 20 entered')).toBeOnTheScreen();
  expect(screen.queryByText('Keep this test as a draft?')).not.toBeOnTheScreen();
});

test('the back key asks before it drops entered keys', async () => {
  await openDraft({ keys: {} });
  await userEvent.press(screen.getByLabelText('Question 1, C'));

  pressBackKey();

  expect(screen.getByText('Keep this test as a draft?')).toBeOnTheScreen();
});
