import { PDFDocument } from 'pdf-lib';

import { DEV_CONFIG } from '@/dev/devConfig';
import { loadSampleClass } from '@/dev/sample/sampleData';
import { createWebsitePdf, FORMS_URL_PATTERN, serveForms } from '@/scripts/preview/serveForms';
import { createClass } from '@/services/roster/classes';
import { createSchool } from '@/services/roster/schools';
import { storeForm } from '@/services/forms/storedForms';
import { setUpBrowserTests } from '@/test/support/setUpBrowserTests';

const launchApp = setUpBrowserTests();

const FORM_NAME = '20 questions · 4 options';
const FILE_NAME = 'q20-o4-v1-en.pdf';

async function openFormsTab(options) {
  const app = await launchApp(options);
  await serveForms(app.page);
  await app.tap('Forms', 'tab');
  return app;
}

function getCanvas({ page }) {
  return page.frameLocator('iframe').locator('canvas');
}

async function countPages({ bytes }) {
  return (await PDFDocument.load(new Uint8Array(bytes))).getPageCount();
}

test('Download requests the file of the chosen layout with a GET', async () => {
  const app = await openFormsTab();
  await app.tap(/2 per page/, 'radio');
  const [request] = await Promise.all([
    app.page.waitForRequest(FORMS_URL_PATTERN),
    app.tap(`Download: ${FORM_NAME}`),
  ]);
  await expect(app.getByText('Available offline')).toAppear();
  expect([request.method(), request.url()]).toEqual(['GET', `${DEV_CONFIG.formsUrl}q20-o4-v1-en-2up.pdf`]);
});

test('a downloaded form opens offline after a restart', async () => {
  const app = await openFormsTab();
  await app.tap(`Download: ${FORM_NAME}`);
  await expect(app.getByText('Available offline')).toAppear();
  await app.page.reload();
  await app.pressPanelButtons('Offline');
  await app.tap('Forms', 'tab');
  await app.tap(`View: ${FORM_NAME}`);
  await expect(getCanvas(app)).toAppear();
  await expect(app.getByText('Opening…')).toDisappear();
});

test('the viewer draws the form’s corner marker on white paper', async () => {
  const app = await openFormsTab();
  await app.tap(`View: ${FORM_NAME}`);
  const levels = await getCanvas(app).evaluate((canvas) => {
    const { data, width } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.width);
    // Two points on the page's diagonal: in the margin, and in the top-left marker.
    return [0.03, 0.1].map((ratio) => data[4 * Math.round(ratio * width) * (width + 1)]);
  });
  expect(levels).toEqual([255, 0]);
});

test('the viewer’s page makes no request', async () => {
  const app = await openFormsTab();
  const requestedUrls = [];
  app.page.on('request', (request) => {
    if (request.frame() !== app.page.mainFrame()) requestedUrls.push(request.url());
  });
  await app.tap(`View: ${FORM_NAME}`);
  await expect(getCanvas(app)).toAppear();
  expect(requestedUrls).toEqual([]);
});

test('Retry in the viewer replaces a stored file that pdf.js cannot read', async () => {
  const app = await openFormsTab({ seed: (storage) => storeForm(storage, FILE_NAME, Uint8Array.of(1, 2)) });
  await app.tap(`View: ${FORM_NAME}`);
  await expect(app.getByText('The form could not be shown')).toAppear();
  await app.tap('Retry');
  await expect(getCanvas(app)).toAppear();
});

test('Retry after "No connection" downloads the form', async () => {
  const app = await openFormsTab();
  await app.pressPanelButtons('Offline');
  await app.tap(`Download: ${FORM_NAME}`);
  await expect(app.getByText('No connection')).toAppear();
  await app.pressPanelButtons('Offline');
  await app.tap('Retry');
  await expect(app.getByText('Available offline')).toAppear();
});

test('"Create on this phone" completes an offline Print with the website’s PDF', async () => {
  const app = await openFormsTab();
  await app.pressPanelButtons('Offline');
  await app.tap(`Print: ${FORM_NAME}`);
  const { bytes } = await app.receiveFile(() => app.tap('Create on this phone'));
  expect(bytes.equals(await createWebsitePdf(FILE_NAME))).toBe(true);
});

test('a login page is not stored as a form', async () => {
  const app = await openFormsTab();
  await serveForms(app.page, async () => Buffer.from('<html>Sign in</html>'));
  await app.tap(`Download: ${FORM_NAME}`);
  await expect(app.getByText('No connection')).toAppear();
  expect(await app.getByText('Not downloaded').count()).toBe(6);
});

test('a full disk is reported', async () => {
  const app = await openFormsTab();
  await app.pressPanelButtons('Disk full');
  await app.tap(`Download: ${FORM_NAME}`);
  await expect(app.getByText('Not saved – free space')).toAppear();
});

test('a form whose file is missing can be downloaded again', async () => {
  const app = await openFormsTab({
    async seed(storage) {
      await storeForm(storage, FILE_NAME, Uint8Array.of(1));
      storage.mediaFiles.clear();
    },
  });
  await expect(app.getByRole('button', `Download: ${FORM_NAME}`)).toAppear();
});

test('a test’s 24 named sheets print on 12 pages at two per page', async () => {
  const app = await launchApp({ seed: loadSampleClass });
  await app.tap('Tests', 'tab');
  await app.tap(/Biology midterm/);
  await app.tap('More actions');
  await app.tap(app.t('tests.actions.form'));
  await app.tap(/2 per page/, 'radio');
  expect(await countPages(await app.receiveFile(() => app.tap('Print')))).toBe(12);
});

test('a picked class without students offers to add them', async () => {
  const app = await openFormsTab({
    seed(storage) {
      loadSampleClass(storage);
      createClass(storage, createSchool(storage, 'Other school'), '10-A');
    },
  });
  await app.getByText('20 questions').first().click();
  await app.tap('Choose a class');
  await app.tap('10-A', 'radio');
  await app.tap(/Add students/);
  await expect(app.getByRole('heading', '10-A')).toAppear();
});
