// Serves the forms website, and runs the emulators and the dev entry until Ctrl+C.
import { createServer } from 'node:http';
import serveDirectory from 'sirv';

import { DEV_CONFIG, FORMS_WEBSITE_PORT } from '@/dev/devConfig';

import { writeFormsWebsite } from './formsWebsite/writeFormsWebsite';
import { runWithEmulators } from './support/runWithEmulators';

const WEBSITE_DIRECTORY = 'artifacts/forms';

async function startDev(): Promise<void> {
  await writeFormsWebsite(WEBSITE_DIRECTORY);
  // The browser preview downloads forms from another port.
  const serveWebsite = serveDirectory(WEBSITE_DIRECTORY, {
    setHeaders: (response) => response.setHeader('Access-Control-Allow-Origin', '*'),
  });
  createServer(serveWebsite).listen(FORMS_WEBSITE_PORT, '127.0.0.1');
  console.log(`Forms website: ${DEV_CONFIG.formsUrl}`);

  process.exit(await runWithEmulators('expo start dev --dev-client'));
}

void startDev();
