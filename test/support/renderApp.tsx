import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { collectContent } from '@/dev/fakes/collectContent';
import { createBillingStore, createFakeBilling } from '@/dev/fakes/createFakeBilling';
import { createFaultStore, injectFaults } from '@/dev/fakes/faults';
import { createNodeStorage } from '@/scripts/support/createNodeStorage';
import { loadFormFonts } from '@/scripts/support/loadFormFonts';

import { createFakeCamera } from './createFakeCamera';

function createFakeDependencies(storage, billingStore, sharedFiles) {
  return {
    appVersion: '1.0.0',
    billing: createFakeBilling(billingStore),
    camera: createFakeCamera(),
    clock: storage.clock,
    config: { feedbackUrl: null, formsUrl: null, communityUrl: null },
    createId: storage.createId,
    databaseFile: { open: () => storage.connection, share: jest.fn(async () => {}) },
    DatePicker: () => null,
    deviceLanguageCodes: ['en'],
    filePicker: { pickFile: async () => null },
    fileSharer: {
      async shareFile(file) {
        sharedFiles.push({ ...file, bytes: await collectContent(file) });
      },
    },
    links: { openUrl: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
    loadFormFonts: async () => loadFormFonts(),
    mediaStore: storage.mediaStore,
    network: { fetch: jest.fn(), subscribe: () => () => {} },
    PdfView: () => null,
    printer: { printPdf: jest.fn(async () => {}) },
    readCues: { playSound: jest.fn(), vibrate: jest.fn() },
    skia: null,
  };
}

/**
 * Launches the whole app on real SQLite. seed fills the storage first, and its return value comes back as `seeded`.
 * overrides replaces dependencies.
 */
export async function renderApp({ seed = (_storage) => {}, overrides = {} } = {}) {
  const storage = await createNodeStorage();
  const seeded = await seed(storage);
  const ownedProducts = storage.database.getAll('SELECT id FROM owned_products');
  const billingStore = createBillingStore(ownedProducts.map(({ id }) => id));
  const faultStore = createFaultStore();
  const sharedFiles = [];
  const dependencies = injectFaults(
    { ...createFakeDependencies(storage, billingStore, sharedFiles), ...overrides },
    faultStore,
  );

  render(<App dependencies={dependencies} />);
  await screen.findAllByRole('heading');
  return { storage, seeded, dependencies, billingStore, faultStore, sharedFiles };
}
