import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createWebsitePdf } from '@/scripts/preview/serveForms';

import { DownloadError, downloadPdf, MAX_PDF_BYTE_COUNT } from '../downloadPdf';

let pdfBytes;
let server;

beforeAll(async () => {
  pdfBytes = await createWebsitePdf('q40-o5-v1-tr.pdf');
});

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

async function downloadFrom(handleRequest, { onProgress = (_ratio) => {}, timeoutMs = 30_000 } = {}) {
  server = createServer((request, response) => handleRequest(response, request));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return downloadPdf(fetch, `http://127.0.0.1:${server.address().port}/form.pdf`, onProgress, timeoutMs);
}

function sendFirstHalf(response, onSent) {
  response.writeHead(200, { 'Content-Length': pdfBytes.length });
  response.write(pdfBytes.subarray(0, pdfBytes.length >> 1), onSent);
}

test('resolves to the bytes that the server sent', async () => {
  expect(await downloadFrom((response) => response.end(pdfBytes))).toEqual(pdfBytes);
});

test('accepts a gzip response, whose Content-Length is below the PDF’s size', async () => {
  const downloaded = await downloadFrom((response) =>
    response.setHeader('Content-Encoding', 'gzip').end(gzipSync(pdfBytes)),
  );
  expect(downloaded).toEqual(pdfBytes);
});

test('reports progress before the body is complete, and ends at 1', async () => {
  const ratios = [];
  let pendingResponse;
  await downloadFrom((response) => sendFirstHalf((pendingResponse = response)), {
    onProgress(ratio) {
      if (ratios.push(ratio) === 1) pendingResponse.end(pdfBytes.subarray(pdfBytes.length >> 1));
    },
  });
  expect(ratios[0]).toBeLessThanOrEqual(0.5);
  expect(ratios.at(-1)).toBe(1);
});

test.each([
  ['a 404', (response) => response.writeHead(404).end(pdfBytes), 'response.status is 404'],
  ['an empty body', (response) => response.end(), 'does not start with %PDF-'],
  [
    'a redirect to a login page',
    (response, { url }) =>
      url === '/login'
        ? response.end('<html>Sign in to School Wi-Fi</html>')
        : response.writeHead(302, { Location: '/login' }).end(),
    'does not start with %PDF-',
  ],
  [
    'a file that is truncated on the server',
    (response) => response.end(pdfBytes.subarray(0, -10)),
    'does not end with %%EOF',
  ],
  ['a connection that drops', (response) => sendFirstHalf(response, () => response.destroy()), 'failed'],
  [
    'a body over MAX_PDF_BYTE_COUNT that does not end',
    (response) => response.write(Buffer.alloc(MAX_PDF_BYTE_COUNT + 1)),
    `exceeds ${MAX_PDF_BYTE_COUNT} bytes`,
  ],
])('rejects %s', async (_, handleRequest, expectedMessage) => {
  await expect(downloadFrom(handleRequest)).rejects.toMatchObject({
    name: 'DownloadError',
    message: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ['sends no headers', () => {}],
  ['stalls in the body', (response) => sendFirstHalf(response)],
])('times out when the server %s', async (_, handleRequest) => {
  await expect(downloadFrom(handleRequest, { timeoutMs: 200 })).rejects.toThrow('timeoutMs 200 elapsed');
});

test('times out when a read ignores the abort signal', async () => {
  const fetchFunction = async () => new Response(new ReadableStream());
  await expect(downloadPdf(fetchFunction, 'form.pdf', () => {}, 50)).rejects.toThrow(DownloadError);
});
