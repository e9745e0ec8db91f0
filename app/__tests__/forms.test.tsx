import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import { loadSampleClass } from '@/dev/sample/sampleData';
import { loadFormFonts } from '@/scripts/support/loadFormFonts';
import { storeForm } from '@/services/forms/storedForms';
import { renderApp } from '@/test/support/renderApp';

const FORM_NAME = '20 questions · 4 options';
const FILE_NAME = 'q20-o4-v1-en.pdf';

async function openFormsTab(options) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Forms' }));
  return app;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('without formsUrl, Save creates and stores the form with no request', async () => {
  const { storage, dependencies } = await openFormsTab();
  const fetchSpy = jest.spyOn(dependencies.network, 'fetch');
  await pressButton(`Save: ${FORM_NAME}`);
  await screen.findByText('Available offline');
  const pdf = await PDFDocument.load(storage.mediaFiles.get(`forms/${FILE_NAME}`));
  expect(pdf.getPageCount()).toBe(1);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('Print sends the stored copy to the printer', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const { dependencies } = await openFormsTab({ seed: (storage) => storeForm(storage, FILE_NAME, bytes) });
  await pressButton(`Print: ${FORM_NAME}`);
  await waitFor(() => expect(dependencies.printer.printPdf).toHaveBeenCalledWith(bytes, FILE_NAME));
});

test('the print dialog stays closed when the user has left the screen', async () => {
  let resolveFonts;
  const fonts = new Promise((resolve) => (resolveFonts = resolve));
  const { dependencies } = await openFormsTab({ overrides: { loadFormFonts: () => fonts } });
  await pressButton(`Print: ${FORM_NAME}`);
  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await act(async () => resolveFonts(loadFormFonts()));
  await screen.findByText('Available offline', { includeHiddenElements: true });
  expect(dependencies.printer.printPdf).not.toHaveBeenCalled();
});

test('named sheets are shared and not stored', async () => {
  const { storage, sharedFiles } = await openFormsTab({ seed: loadSampleClass });
  await userEvent.press(screen.getAllByText('20 questions')[0]);
  await userEvent.press(screen.getByLabelText('Share'));
  await waitFor(() => expect(sharedFiles).toMatchObject([{ fileName: '9-B-Named-sheets.pdf' }]));
  expect(storage.mediaFiles.size).toBe(0);
});
