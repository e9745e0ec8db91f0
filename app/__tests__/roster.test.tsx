import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadSampleClass } from '@/dev/sample/sampleData';
import { listClasses } from '@/services/roster/classes';
import { createSchool, listSchools } from '@/services/roster/schools';
import { renderApp } from '@/test/support/renderApp';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function createFilePicker(content) {
  const bytes = new TextEncoder().encode(content);
  return {
    pickFile: async () => ({
      name: 'list.csv',
      byteCount: bytes.length,
      readBytes: async () => bytes,
      release() {},
    }),
  };
}

test('saving a school advances the guidance', async () => {
  await renderApp();

  await pressButton('Get started');
  await userEvent.paste(screen.getByLabelText('School name'), 'Çamlıtepe');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Add a class' })).toBeOnTheScreen();
});

test('an empty school name is refused at the field', async () => {
  const { storage } = await renderApp();

  await pressButton('Get started');
  await pressButton('Save');

  expect(screen.getByText('Enter a name of 1 to 80 characters')).toBeOnTheScreen();
  expect(listSchools(storage.database)).toEqual([]);
});

test('a screen reader hears a field’s error', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderApp();

  await pressButton('Get started');
  await pressButton('Save');

  expect(announce).toHaveBeenCalledWith('Enter a name of 1 to 80 characters');
});

test('a deletion shows its busy state before it starts', async () => {
  const { storage } = await renderApp({ seed: (seedStorage) => createSchool(seedStorage, 'Çamlıtepe') });
  await pressButton('Edit Çamlıtepe');
  await pressButton('Delete school');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(screen.getByText('Deleting…')).toBeOnTheScreen();
  expect(listSchools(storage.database)).toHaveLength(1);
  expect(await screen.findByText('Çamlıtepe deleted')).toBeOnTheScreen();
});

test('Save closes the empty form that follows "Save and add next"', async () => {
  await renderApp({ seed: loadSampleClass });
  await userEvent.press(screen.getByText('9-B'));
  await pressButton('Add student');
  await userEvent.paste(screen.getByLabelText('Student number'), '7');
  await userEvent.paste(screen.getByLabelText('Full name'), 'Ada Kurgu');
  await pressButton('Save and add next');

  await userEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));

  expect(screen.queryByLabelText('Student number')).not.toBeOnTheScreen();
});

test('a used number shows the student who has it', async () => {
  await renderApp({ seed: loadSampleClass });
  await userEvent.press(screen.getByText('9-B'));

  await pressButton('Add student');
  await userEvent.paste(screen.getByLabelText('Student number'), '123');
  await pressButton('Save');

  expect(screen.getByText('00123 belongs to Işıl Deneme in 9-B.')).toBeOnTheScreen();
});

test('an import on a full disk writes nothing and keeps the preview', async () => {
  const { storage, faultStore } = await renderApp({
    seed: (seedStorage) => createSchool(seedStorage, 'Çamlıtepe'),
    overrides: { filePicker: createFilePicker('number,name,class\n00123,Ada Kurgu,9-B') },
  });
  await pressButton('Import CSV');
  await pressButton('Choose file');
  act(() => faultStore.update({ isDiskFull: true }));

  await pressButton('Import 1 student');

  expect(await screen.findByText('Not saved – free space')).toBeOnTheScreen();
  expect(screen.getByText('Ada Kurgu')).toBeOnTheScreen();
  expect(listClasses(storage.database)).toEqual([]);
});
