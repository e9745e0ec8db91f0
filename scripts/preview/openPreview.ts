import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';

import { DATABASE_PATH } from '@/dev/browser/persistentFiles';
import { getTranslator } from '@/locales';
import type { Language } from '@/types/language';

import { createSeedFiles, type Seed, seedBrowserStorage } from './seedBrowserStorage';
import type { PreviewHost } from './startPreviewHost';

const TIMEOUT_MS = 30_000;

export const PHONE = { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, safeAreaInsets: { top: 20, bottom: 0 } };

export interface PreviewOptions {
  /** Fills the database and MediaStore before launch, through the app's own services. */
  seed?: Seed;
  /** The database file itself, for one that seed cannot produce. */
  databaseBytes?: Uint8Array;
  language?: Language;
  theme?: 'light' | 'dark';
  phone?: typeof PHONE;
  timeZone?: string;
}

type Role = Parameters<Page['getByRole']>[0];

export interface Preview {
  page: Page;
  t: TFunction;
  /** Console errors, console warnings and uncaught exceptions so far. */
  consoleProblems: string[];
  /** Visible elements on the top screen. A string must match whole. */
  getByText(text: string | RegExp): Locator;
  getByRole(role: Role, name: string | RegExp): Locator;
  /** Taps the last visible control with this accessible name, which is a dialog's when one is open. */
  tap(name: string | RegExp, role?: Role): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  /** Opens the dev panel, presses each button and closes the panel. */
  pressPanelButtons(...labels: string[]): Promise<void>;
  /** Runs openPicker, and answers the file picker. */
  pickFile(openPicker: () => Promise<void>, file: { name: string; bytes: Uint8Array }): Promise<void>;
  /** Runs share, and returns the file that reaches the share sheet or the printer. */
  receiveFile(share: () => Promise<void>): Promise<{ name: string; bytes: Buffer }>;
  close(): Promise<void>;
}

function createPreview(page: Page, language: Language, consoleProblems: string[]): Preview {
  const getByRole: Preview['getByRole'] = (role, name) => page.getByRole(role, { name, exact: true });
  return {
    page,
    consoleProblems,
    t: getTranslator(language),
    getByRole,
    getByText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tap: (name, role = 'button') => getByRole(role, name).last().click(),
    fill: (label, text) => getByRole('textbox', label).or(getByRole('searchbox', label)).fill(text),
    async pressPanelButtons(...labels) {
      await page.getByTestId('dev-panel-handle').click();
      for (const label of [...labels, 'Close dev panel']) {
        await page.getByTestId('dev-panel').getByText(label, { exact: true }).click();
      }
    },
    async pickFile(openPicker, { name, bytes }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
    },
    async receiveFile(share) {
      const [download] = await Promise.all([page.waitForEvent('download'), share()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    close: () => page.context().close(),
  };
}

/** Launches the dev entry with storage of its own, as a fresh install unless options seeds it. */
export async function openPreview(host: PreviewHost, options: PreviewOptions = {}): Promise<Preview> {
  const { language = 'en', theme = 'light', phone = PHONE } = options;
  const context = await host.browser.newContext({
    viewport: { width: phone.width, height: phone.height },
    deviceScaleFactor: 2,
    locale: language,
    colorScheme: theme,
    timezoneId: options.timeZone,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.safeAreaInsets });

  const files = options.seed ? await createSeedFiles(options.seed) : new Map<string, Uint8Array>();
  if (options.databaseBytes) files.set(DATABASE_PATH, options.databaseBytes);
  if (files.size > 0) await seedBrowserStorage(page, host.origin, files);

  const consoleProblems: string[] = [];
  page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
  });
  await page.goto(host.origin);
  await page.getByRole('heading').first().waitFor();
  return createPreview(page, language, consoleProblems);
}
