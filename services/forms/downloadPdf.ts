import { requestWithTimeout } from '@/services/requestWithTimeout';

const DOWNLOAD_TIMEOUT_MS = 15_000;
/** A form is about 50 kB. */
export const MAX_PDF_BYTE_COUNT = 1024 * 1024;

const PDF_HEADER = '%PDF-';
const PDF_TRAILER_PATTERN = /%%EOF\s*$/;
const TRAILER_BYTE_COUNT = 16;

export class DownloadError extends Error {
  name = 'DownloadError';
}

/** ratio is 0 to 1. Not called when the response has no Content-Length. */
export type ProgressListener = (ratio: number) => void;

async function readBody({ body, headers }: Response, onProgress: ProgressListener): Promise<Uint8Array> {
  if (!body) throw new Error('response.body is null');
  // Content-Length counts compressed bytes, so it serves for progress only.
  const declaredByteCount = Number(headers.get('Content-Length'));
  const buffer = new Uint8Array(MAX_PDF_BYTE_COUNT);
  const reader = body.getReader();
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > MAX_PDF_BYTE_COUNT) {
      throw new Error(`response.body exceeds ${MAX_PDF_BYTE_COUNT} bytes`);
    }
    buffer.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
    if (declaredByteCount > 0) onProgress(Math.min(1, byteCount / declaredByteCount));
  }
  return buffer.slice(0, byteCount);
}

function assertCompletePdf(bytes: Uint8Array): void {
  const header = String.fromCharCode(...bytes.subarray(0, PDF_HEADER.length));
  if (header !== PDF_HEADER) throw new Error(`response.body does not start with ${PDF_HEADER}`);
  const trailer = String.fromCharCode(...bytes.subarray(-TRAILER_BYTE_COUNT));
  if (!PDF_TRAILER_PATTERN.test(trailer)) throw new Error('response.body does not end with %%EOF');
}

async function readPdf(response: Response, onProgress: ProgressListener): Promise<Uint8Array> {
  if (response.status !== 200) throw new Error(`response.status is ${response.status}, expected 200`);
  const bytes = await readBody(response, onProgress);
  assertCompletePdf(bytes);
  return bytes;
}

/** Resolves to a complete PDF, or rejects with DownloadError. */
export async function downloadPdf(
  fetchFunction: typeof fetch,
  url: string,
  onProgress: ProgressListener,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<Uint8Array> {
  try {
    return await requestWithTimeout(timeoutMs, async (signal) =>
      readPdf(await fetchFunction(url, { signal, credentials: 'omit' }), onProgress),
    );
  } catch (error) {
    throw new DownloadError(`GET ${url} failed: ${String(error)}`, { cause: error });
  }
}
