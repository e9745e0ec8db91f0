import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import serveDirectory from 'sirv';

const BUILD_DIRECTORY = path.resolve('dev/dist');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PreviewHost {
  browser: Browser;
  origin: string;
  stop(): Promise<void>;
}

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`none of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return executablePath;
}

/** Serves the dev entry's static build (`npm run build:preview`) on loopback, and starts Chromium. */
export async function startPreviewHost(): Promise<PreviewHost> {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error(`${BUILD_DIRECTORY} does not exist: run npm run build:preview`);
  const server = createServer(serveDirectory(BUILD_DIRECTORY, { dev: true }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
  return {
    browser,
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      await browser.close();
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
