import { render, screen } from '@testing-library/react-native';

import { PAGE_MESSAGES } from '../createPdfPage';
import { PhonePdfView } from '../PhonePdfView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));
jest.mock('pdfjs-dist/legacy/build/pdf.min.mjs', () => ({ __esModule: true, default: 'librarySource' }));
jest.mock('pdfjs-dist/legacy/build/pdf.worker.min.mjs', () => ({
  __esModule: true,
  default: 'workerSource',
}));

async function renderView() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PhonePdfView pdfBytes={Uint8Array.of(37, 80, 255)} label="Form" {...callbacks} />);
  const { props } = await screen.findByLabelText('Form');
  return { webViewProps: props, ...callbacks };
}

test('inlines pdf.js and the PDF in a page without a base URL', async () => {
  const { webViewProps } = await renderView();
  expect(webViewProps.source).toEqual({
    html: expect.stringMatching(/workerSource.*librarySource.*\[37,80,255\]/s),
  });
});

test.each([
  ['about:blank', true],
  ['https://forms.invalid/', false],
  ['file:///form.pdf', false],
])('onShouldStartLoadWithRequest for %s returns %s', async (url, expected) => {
  const { webViewProps } = await renderView();
  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each([
  [PAGE_MESSAGES.loaded, 1, 0],
  [PAGE_MESSAGES.failed, 0, 1],
])('the message %s calls onLoad %d and onError %d times', async (data, loadCount, errorCount) => {
  const { webViewProps, onLoad, onError } = await renderView();
  webViewProps.onMessage({ nativeEvent: { data } });
  expect(onLoad).toHaveBeenCalledTimes(loadCount);
  expect(onError).toHaveBeenCalledTimes(errorCount);
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'the WebView’s %s calls onError',
  async (eventName) => {
    const { webViewProps, onError } = await renderView();
    webViewProps[eventName]({ nativeEvent: {} });
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
