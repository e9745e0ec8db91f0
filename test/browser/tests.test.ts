import { loadSampleClass, SAMPLE_KEY, SAMPLE_READING } from '@/dev/sample/sampleData';
import { SMALL_PHONE } from '@/scripts/preview/openPreview';
import { saveReading } from '@/services/results/saveReading';
import { createClass } from '@/services/roster/classes';
import { createTest } from '@/services/tests/saveTest';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';
import { changeTest, createDefinition, editSampleKey } from '@/test/support/testDefinitions';

const launchApp = setUpBrowserTests();

function seedEditedSample(changes) {
  return (storage) => changeTest(storage, loadSampleClass(storage).testId, changes);
}

const seedDraft = seedEditedSample({ keys: { A: editSampleKey({ 20: '' }) } });

function seedResult(storage) {
  saveReading(storage, loadSampleClass(storage).testId, SAMPLE_READING);
}

async function openTestsTab(options) {
  const app = await launchApp(options);
  await app.tap('Tests', 'tab');
  return app;
}

async function openSampleTest(options) {
  const app = await openTestsTab(options);
  await app.tap(/Biology midterm/);
  return app;
}

async function chooseAction(app, actionName) {
  await app.tap('More actions');
  await app.tap(actionName);
}

async function startNewTest() {
  const app = await openTestsTab({ seed: loadSampleClass });
  await app.tap('Create a test');
  await app.fill('Test name', 'Genetics');
  await app.tap('Next: answer key');
  return app;
}

async function enterKey(app, letters) {
  for (const [index, letter] of Array.from(letters).entries()) {
    await app.tap(`Question ${index + 1}, ${letter}`, 'checkbox');
  }
}

function getRowColor(app, numberLabel) {
  return app
    .getByRole('img', numberLabel)
    .evaluate((element) => getComputedStyle(element.parentElement).backgroundColor);
}

/** Waits until locator is scrolled fully into view, which visibility alone does not show. */
function waitUntilInView(locator) {
  return locator.evaluate(
    (element) =>
      new Promise((resolve) => {
        new IntersectionObserver(([entry]) => entry.intersectionRatio > 0.99 && resolve(true), {
          threshold: 0.99,
        }).observe(element);
        setTimeout(() => resolve(false), 10_000);
      }),
  );
}

describe('a new test', () => {
  test('acceptance 4: Save with 19 of 20 keys is blocked, and question 20 is highlighted', async () => {
    const app = await startNewTest();
    await enterKey(app, SAMPLE_KEY.slice(0, 19));

    await app.tap('Save');

    await expect(app.getByText('Question 20 needs a key')).toAppear();
    expect(await getRowColor(app, 'Question 20 needs a key')).not.toBe(await getRowColor(app, 'Question 19'));
    await expect(app.getByRole('heading', 'Answer key')).toAppear();
  });

  test('opens its statistics once saved, with the edit screens off the stack', async () => {
    const app = await startNewTest();
    await enterKey(app, SAMPLE_KEY);

    await app.tap('Save');
    await expect(app.getByRole('heading', 'Genetics')).toAppear();
    await app.tap('Back');

    await expect(app.getByRole('heading', 'Tests')).toAppear();
  });

  test('keeps its keys while a detail is changed', async () => {
    const app = await startNewTest();
    await enterKey(app, 'BDA');

    await app.tap('Back');
    await app.tap(/^25/, 'radio');
    await app.tap('Next: answer key');

    await expect(app.getByText('3 of 25 entered')).toAppear();
  });

  test('can be kept as a draft on the way out', async () => {
    const app = await startNewTest();
    await enterKey(app, 'BDA');

    await app.tap('Back');
    await app.tap('Back');
    await app.tap('Save draft');
    await app.tap(/Genetics.*Draft/);

    await expect(app.getByText('3 of 20 entered')).toAppear();
  });

  test('takes its key from a scanned sheet after confirmation', async () => {
    const app = await startNewTest();
    await app.pressPanelButtons('Key sheet');

    await app.tap('Scan a filled key sheet');
    await app.tap('Use this key');

    const selectedLetters = await app.page
      .getByRole('checkbox', { name: /^Question/, checked: true })
      .allInnerTexts();
    expect(selectedLetters.join('')).toBe(SAMPLE_KEY);
  });

  test('starts from the key of the test that it duplicates', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Duplicate');

    await app.tap('Next: answer key');
    await app.tap('Save');

    await expect(app.getByRole('heading', 'Biology midterm (copy)')).toAppear();
  });
});

describe('a draft', () => {
  test('scrolls to the first missing key when Save is refused', async () => {
    const app = await openSampleTest({ seed: seedDraft });

    await app.tap('Save');

    expect(await waitUntilInView(app.getByRole('img', 'Question 20 needs a key'))).toBe(true);
  });

  test('carries unsaved keys to its details', async () => {
    const app = await openSampleTest({ seed: seedDraft });
    await app.tap('Question 20, E', 'checkbox');

    await app.tap('Edit details');
    await app.fill('Test name', 'Finished');
    await app.tap('Save');

    await expect(app.getByRole('heading', 'Finished')).toAppear();
  });

  test('can be deleted while it has unsaved keys', async () => {
    const app = await openSampleTest({ seed: seedDraft });
    await app.tap('Question 1, E', 'checkbox');

    await app.tap('Delete test');
    await app.tap('Delete');

    await expect(app.getByText('No tests yet')).toAppear();
  });

  test('fits five options and the menu of a row in 320 px, each 44 px wide', async () => {
    const app = await openSampleTest({ seed: seedDraft, phone: SMALL_PHONE });

    const optionBox = await app.getByRole('checkbox', 'Question 1, E').boundingBox();
    const menuBox = await app.getByRole('button', 'More for question 1').boundingBox();

    expect(Math.min(optionBox.width, menuBox.width)).toBeGreaterThanOrEqual(44);
    expect(menuBox.x + menuBox.width).toBeLessThanOrEqual(320);
  });
});

describe('a test with results', () => {
  test('is rescored from Test edit without a visit to the key', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Edit details');

    await app.tap(/No penalty/, 'radio');
    await app.tap('Save');

    await expect(app.getByText('1 score changed')).toAppear();
    await expect(app.getByText('60.00')).toAppear();
  });

  test('counts a cancelled question as correct for a blank answer', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Answer key');

    await app.tap('More for question 20');
    await app.tap('Cancel this question', 'switch');
    await app.tap('Done');
    await app.tap('Save');

    await expect(app.getByText('60.00')).toAppear();
  });

  test('accepts a second option', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Answer key');

    await app.tap('More for question 13');
    await app.tap('Accept A', 'checkbox');
    await app.tap('Done');
    await app.tap('Save');

    await expect(app.getByText('61.25')).toAppear();
  });

  test('asks before a changed key is discarded', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Answer key');
    await app.tap('Question 3, B', 'checkbox');

    await app.tap('Back');
    await app.tap('Discard');

    await expect(app.getByText('55.00')).toAppear();
  });

  test('keeps the changed key on screen when the disk is full', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Answer key');
    await app.tap('Question 3, B', 'checkbox');
    await app.pressPanelButtons('Disk full');

    await app.tap('Save');

    await expect(app.getByText('Not saved – free space')).toAppear();
    expect(await app.getByRole('checkbox', 'Question 3, B').isChecked()).toBe(true);
  });

  test('is deleted from Test edit after a dialog with its counts', async () => {
    const app = await openSampleTest({ seed: seedResult });
    await chooseAction(app, 'Edit details');

    await app.tap('Delete test');
    await expect(app.getByText(/1 answer key and 1 result/)).toAppear();
    await app.tap('Delete');

    await expect(app.getByText('No tests yet')).toAppear();
  });
});

describe('details', () => {
  test('the weight accepts a decimal comma', async () => {
    const app = await openSampleTest({ seed: loadSampleClass });
    await chooseAction(app, 'Edit details');

    await app.fill('Points per question', '2,5');
    await app.tap('Save');
    await chooseAction(app, 'Edit details');

    expect(await app.getByRole('textbox', 'Points per question').inputValue()).toBe('2.5');
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'the picked date is the same day in %s',
    async (timeZone) => {
      const app = await openSampleTest({ seed: loadSampleClass, timeZone });
      await chooseAction(app, 'Edit details');

      await app.tap(/^Date, /);
      await app.page.getByTestId('browser-date-picker').fill('2027-03-01');
      await app.tap('Save');

      await expect(app.getByText('1 Mar 2027 · 9-B')).toAppear();
    },
  );
});

describe('the Tests tab', () => {
  function seedManyTests(storage) {
    const { schoolId } = loadSampleClass(storage);
    const classIds = [createClass(storage, schoolId, '10-A')];
    for (let year = 2001; year <= 2020; year++) {
      createTest(
        storage,
        createDefinition({ schoolId, classIds, name: `Işık ${year}`, date: `${year}-06-01` }),
      );
    }
  }

  test('loads the next page while it scrolls', async () => {
    const app = await openTestsTab({ seed: seedManyTests });
    await app.getByRole('button', /^Işık 2020/).hover();

    for (
      let scrollIndex = 0;
      scrollIndex < 50 && !(await app.getByRole('button', /^Işık 2001/).count());
      scrollIndex++
    ) {
      await app.page.mouse.wheel(0, 600);
      await app.page.waitForTimeout(100);
    }

    await expect(app.getByRole('button', /^Işık 2001/)).toAppear();
  });

  test('finds a test beyond the first page without its Turkish letters', async () => {
    const app = await openTestsTab({ seed: seedManyTests });

    await app.getByRole('searchbox', 'Search tests').pressSequentially('isik 2001');

    await expect(app.getByRole('button', /^Işık 2001/)).toAppear();
  });

  test('a class chip hides the tests of other classes', async () => {
    const app = await openTestsTab({ seed: seedManyTests });
    await expect(app.getByRole('button', /^Işık 2020/)).toAppear();

    await app.tap('9-B', 'radio');

    await expect(app.getByRole('button', /^Işık 2020/)).toDisappear();
  });
});
