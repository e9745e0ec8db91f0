import { addSampleResults, loadSampleClass } from '@/dev/sample/sampleData';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

function loadScannedClass(storage) {
  const { schoolId, testId } = loadSampleClass(storage);
  addSampleResults(storage, testId);
  createClass(storage, schoolId, '10-B');
}

async function openSampleClass() {
  const app = await launchApp({ seed: loadScannedClass });
  await app.tap(/^9-B/);
  return app;
}

async function enterStudent(app, number, name) {
  await app.tap('Add student');
  await app.fill('Student number', number);
  await app.fill('Full name', name);
}

test('acceptance 1: a fresh install shows "Add a school" and no demo data', async () => {
  const app = await launchApp();

  await expect(app.getByRole('heading', 'Add a school')).toAppear();
  expect(await app.page.getByRole('heading').allInnerTexts()).toEqual([
    'Fourmark',
    'Add a school',
    'Shortcuts',
  ]);
});

test('acceptance 2: student 00123 is listed in a new class, and a second 00123 is refused', async () => {
  const app = await launchApp({ seed: (storage) => createSchool(storage, 'Çamlıtepe') });
  await app.tap('Add class');
  await app.fill('Class name', '9-B');
  await app.tap('Save');
  await app.tap(/^9-B/);

  await enterStudent(app, '00123', 'Işıl Deneme');
  await app.tap('Save');
  await expect(app.getByRole('button', 'Işıl Deneme 00123')).toAppear();

  await enterStudent(app, '00123', 'Mert Akarsu');
  await app.tap('Save');
  await expect(app.getByText('Number already used')).toAppear();
});

test('"Save and add next" pads the number and focuses an empty number field', async () => {
  const app = await openSampleClass();
  await enterStudent(app, '7', 'Ada Kurgu');

  await app.tap('Save and add next');

  await expect(app.getByText('Added 00007 Ada Kurgu')).toAppear();
  expect(await app.getByRole('textbox', 'Student number').and(app.page.locator(':focus')).inputValue()).toBe(
    '',
  );
});

test('going back with a typed student asks before discarding it', async () => {
  const app = await openSampleClass();
  await enterStudent(app, '7', 'Ada Kurgu');

  await app.tap('Back');

  await expect(app.getByText('Discard your changes?')).toAppear();
});

test('the search ignores case and Turkish accents', async () => {
  const app = await openSampleClass();

  await app.fill('Search by name or number', 'isil');

  await expect(app.getByText('Mert Akarsu')).toDisappear();
  await expect(app.getByText('Işıl Deneme')).toAppear();
});

test('a moved student leaves the class list', async () => {
  const app = await openSampleClass();
  await app.tap(/00123/);
  await app.tap('Edit student');

  await app.tap(/Move to another class/);
  await app.tap('10-B', 'radio');
  await app.tap('Save');
  await expect(app.getByRole('heading', 'Student')).toAppear();
  await app.tap('Back');

  await expect(app.getByText('Mert Akarsu')).toAppear();
  await expect(app.getByText('Işıl Deneme')).toDisappear();
});

test('deleting a student with unsaved edits returns to the class', async () => {
  const app = await openSampleClass();
  await app.tap(/00123/);
  await app.tap('Edit student');
  await app.fill('Full name', 'Işıl');

  await app.tap('Delete student');
  await app.tap('Delete');

  await expect(app.getByText('Mert Akarsu')).toAppear();
  await expect(app.getByText('00123')).toDisappear();
});

test('deleting a class returns to Home without the class and its test', async () => {
  const app = await openSampleClass();
  await app.tap('Edit class');

  await app.tap('Delete class');
  await app.tap('Delete');

  await expect(app.getByText('1 class · 0 tests')).toAppear();
});

test('the dialog for deleting a school shows the counts', async () => {
  const app = await launchApp({ seed: loadScannedClass });
  await app.tap('Edit Çamlıtepe High School');

  await app.tap('Delete school');

  for (const count of ['2 classes', '24 students', '1 test', '22 results']) {
    await expect(app.getByText(count)).toAppear();
  }
});

test('the review count opens the queue of the only test that has one', async () => {
  const app = await launchApp({ seed: loadScannedClass });

  await app.tap(/^2 items to review/);

  await expect(app.getByRole('heading', 'Review')).toAppear();
});
