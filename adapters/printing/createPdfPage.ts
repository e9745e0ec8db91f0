/** The page posts one of these through `window.ReactNativeWebView`. */
export const PAGE_MESSAGES = { loaded: 'loaded', failed: 'failed' } as const;

/** About 240 dpi on A4, which stays sharp at MAX_ZOOM. */
const CANVAS_WIDTH_PX = 2000;
const MAX_ZOOM = 5;
/** Allows the page's own scripts and styles, and no request of any kind. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";

const STYLE = `
  body { margin: 0; padding: 16px; }
  canvas { display: block; width: 100%; border-radius: 4px; box-shadow: 0 1px 6px rgba(0, 0, 0, 0.2); }
  canvas + canvas { margin-top: 16px; }`;

// A classic script, so that it also reports a WebView that is too old to parse pdf.js.
const ERROR_SCRIPT = `
  window.onerror = window.onunhandledrejection = function () {
    window.ReactNativeWebView.postMessage('${PAGE_MESSAGES.failed}');
  };`;

function createRenderScript(pdfBytes: Uint8Array): string {
  return `
    async function renderPages(data) {
      const options = { data, isEvalSupported: false, disableFontFace: true, verbosity: 0 };
      const pdf = await pdfjsLib.getDocument(options).promise;
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const page = await pdf.getPage(pageNumber);
        const viewport = page.getViewport({ scale: ${CANVAS_WIDTH_PX} / page.getViewport({ scale: 1 }).width });
        const canvas = document.createElement('canvas');
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
        document.body.append(canvas);
      }
    }
    renderPages(new Uint8Array([${pdfBytes.join()}])).then(
      () => window.ReactNativeWebView.postMessage('${PAGE_MESSAGES.loaded}'),
      () => window.ReactNativeWebView.postMessage('${PAGE_MESSAGES.failed}'),
    );`;
}

/** Returns a self-contained HTML page that draws the PDF. Android's WebView cannot show one itself. */
export async function createPdfPage(pdfBytes: Uint8Array): Promise<string> {
  const [library, worker] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.min.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
  ]);
  // With the worker's module in the page, pdf.js runs it on the main thread and loads no script.
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=${MAX_ZOOM}">
    <style>${STYLE}</style>
    <script>${ERROR_SCRIPT}</script>
    <script type="module">${worker.default}</script>
    <script type="module">${library.default}</script>
    <script type="module">${createRenderScript(pdfBytes)}</script>
    <body>`;
}
