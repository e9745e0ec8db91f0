// usage: captureScreenshots.ts [SCENARIO_FILE_NAME...] [--variant light-en]...
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { openPreview, PHONE, type PreviewOptions, SMALL_PHONE } from '@/scripts/preview/openPreview';
import { type PreviewHost, startPreviewHost } from '@/scripts/preview/startPreviewHost';

import { enlargeText } from './enlargeText';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = 'artifacts/screenshots';
const TRANSITION_DURATION_MS = 350;

const VARIANTS: Record<string, PreviewOptions & { hasLargeText?: boolean }> = {
  'light-en': { theme: 'light', language: 'en', phone: PHONE },
  'dark-en': { theme: 'dark', language: 'en', phone: PHONE },
  'light-tr': { theme: 'light', language: 'tr', phone: PHONE },
  'dark-tr': { theme: 'dark', language: 'tr', phone: PHONE },
  'small-light-en': { theme: 'light', language: 'en', phone: SMALL_PHONE },
  'small-light-tr': { theme: 'light', language: 'tr', phone: SMALL_PHONE },
  'large-text-en': { theme: 'light', language: 'en', phone: PHONE, hasLargeText: true },
};

async function captureScenario(host: PreviewHost, scenario: Scenario, variantName: string): Promise<void> {
  const variant = VARIANTS[variantName];
  if (!variant)
    throw new Error(`variant is ${variantName}, expected one of ${Object.keys(VARIANTS).join(', ')}`);
  if (variant.phone === SMALL_PHONE && !scenario.isDense) return;

  const preview = await openPreview(host, { ...scenario, ...variant });
  const capture = async (name: string): Promise<void> => {
    await preview.page.waitForTimeout(TRANSITION_DURATION_MS);
    if (variant.hasLargeText) {
      await enlargeText(preview.page);
      await preview.page.waitForTimeout(TRANSITION_DURATION_MS);
    }
    await preview.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${variantName}.png`),
      style: '[data-testid="dev-panel-handle"] { display: none } * { outline: none !important }',
    });
  };
  try {
    await scenario.run(preview, capture);
  } catch (error) {
    await capture('failure');
    console.error(variantName, error);
    process.exitCode = 1;
  }
  preview.consoleProblems.forEach((problem) => console.warn(`${variantName}: ${problem}`));
  await preview.close();
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const allFileNames = readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const host = await startPreviewHost();
  try {
    for (const fileName of positionals.length > 0 ? positionals : allFileNames) {
      const { scenarios }: { scenarios: Scenario[] } = await import(
        path.join(SCENARIO_DIRECTORY, `${fileName}.ts`)
      );
      for (const scenario of scenarios) {
        for (const variantName of values.variant ?? Object.keys(VARIANTS)) {
          await captureScenario(host, scenario, variantName);
        }
      }
      console.log(`captured ${fileName}`);
    }
  } finally {
    await host.stop();
  }
}

void main();
