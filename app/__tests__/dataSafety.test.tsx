import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import { openDatabase } from '@/services/database/openDatabase';
import { deleteSchool } from '@/services/roster/deletion';
import { dumpSchoolData } from '@/test/support/backups';
import { pressWhenEnabled } from '@/test/support/pressWhenEnabled';
import { renderApp } from '@/test/support/renderApp';

// The spy gives a test the app's own Database, whose commits the screens observe.
jest.mock('@/services/database/openDatabase', () => ({
  openDatabase: jest.fn(jest.requireActual('@/services/database/openDatabase').openDatabase),
}));

const TO_CLASS = [/^9-B/];
const TO_TEST = [/Biology midterm/];

/** Launches with the sample results, and presses each of the named buttons in turn. */
async function launchAndPress(buttonNames) {
  const app = await renderApp({
    seed(storage) {
      const ids = loadSampleClass(storage);
      addSampleResults(storage, ids.testId);
      return ids;
    },
  });
  for (const name of buttonNames) await pressWhenEnabled(name);
  return { ...app, appDatabase: openDatabase.mock.results.at(-1).value };
}

/** Both taps arrive before React renders again. */
async function doubleTap(name) {
  const button = screen.getAllByRole('button', { name }).at(-1);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('on a full disk', () => {
  test.each([
    ['deleting a school', ['Edit Çamlıtepe High School', 'Delete school'], 'Delete'],
    ['deleting a class', [...TO_CLASS, 'Edit class', 'Delete class'], 'Delete'],
    ['deleting a test', [...TO_TEST, 'More actions', /^Delete/], 'Delete'],
    ['correcting a result', [...TO_TEST, /Elif Örnekçi/], 'Question 1, A'],
  ])('%s says so and changes nothing', async (_title, path, lastControlName) => {
    const { storage, faultStore } = await launchAndPress(path);
    const dataBefore = dumpSchoolData(storage);
    faultStore.update({ isDiskFull: true });

    await userEvent.press(screen.getAllByLabelText(lastControlName).at(-1));

    expect(await screen.findByText('Not saved – free space')).toBeOnTheScreen();
    expect(dumpSchoolData(storage)).toEqual(dataBefore);
  });
});

describe('a double tap', () => {
  test('on Save adds one school', async () => {
    const { storage } = await launchAndPress(['Add school']);
    await userEvent.paste(screen.getByLabelText('School name'), 'Akarsu');

    await doubleTap('Save');

    expect(dumpSchoolData(storage).schools).toHaveLength(2);
  });

  test('on Save adds one duplicate of a test', async () => {
    const { storage } = await launchAndPress([...TO_TEST, 'More actions', /^Duplicate/, 'Next: answer key']);

    await doubleTap('Save');

    expect(dumpSchoolData(storage).tests).toHaveLength(2);
  });

  test('on "Back up now" shares one file', async () => {
    const { sharedFiles } = await launchAndPress([]);
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressWhenEnabled(/Backup and restore/);

    await doubleTap('Back up now');

    await screen.findByText('Backup file created');
    expect(sharedFiles).toHaveLength(1);
  });
});

test.each([
  ['School edit', ['Edit Çamlıtepe High School']],
  ['Class edit', [...TO_CLASS, 'Edit class']],
  ['Student edit', [...TO_CLASS, /Işıl Deneme/, 'Edit student']],
  ['Answer key', [...TO_TEST, 'More actions', /Answer key/]],
  ['Result detail', [...TO_TEST, /Elif Örnekçi/]],
  ['Review', [...TO_TEST, /2 to review/]],
  ['Manual entry', [...TO_TEST, 'More actions', /Enter a sheet manually/]],
])('%s and the screens under it close when their records are deleted', async (_title, path) => {
  const { appDatabase, seeded } = await launchAndPress(path);

  await act(async () => deleteSchool(appDatabase, seeded.schoolId));

  expect(await screen.findByRole('heading', { name: 'Add a school' })).toBeOnTheScreen();
});
