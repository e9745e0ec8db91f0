import { act, screen, userEvent } from '@testing-library/react-native';

import { addSampleResults, loadSampleClass, SAMPLE_READING } from '@/dev/sample/sampleData';
import { saveReading } from '@/services/results/saveReading';
import { readWorksheetRows } from '@/test/support/readWorksheetRows';
import { renderApp } from '@/test/support/renderApp';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openTestStatistics(
  addResults = (storage, testId) => saveReading(storage, testId, SAMPLE_READING),
) {
  const app = await renderApp({ seed: (storage) => addResults(storage, loadSampleClass(storage).testId) });
  await userEvent.press(screen.getByRole('tab', { name: 'Tests' }));
  await pressButton(/Biology midterm/);
  return app;
}

test('a test without results leads to printing its forms', async () => {
  await openTestStatistics(() => {});

  expect(screen.getByRole('button', { name: /Print forms/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('Export hands a workbook to the share sheet', async () => {
  const { sharedFiles } = await openTestStatistics();

  await pressButton('Export');
  await pressButton('Share .xls file');

  expect(Object.keys(readWorksheetRows(sharedFiles[0].bytes))).toEqual(['Ranking', 'Frequency']);
});

test('Export asks first while there are review items', async () => {
  const { sharedFiles } = await openTestStatistics(addSampleResults);

  await pressButton('Export');

  expect(screen.getByText('2 items still need review')).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

test('a failed export says why', async () => {
  const { faultStore } = await openTestStatistics();
  act(() => faultStore.update({ isDiskFull: true }));

  await pressButton('Export');
  await pressButton('Share .xls file');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
