import { type ReactElement, useEffect, useRef } from 'react';

import { usePdfPage } from '@/adapters/printing/usePdfPage';
import type { PdfViewProps } from '@/types/printing';

// Stands in for the object that react-native-webview injects. It runs before the page's deferred modules.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** Shows the page that the phone's WebView shows, in an iframe. */
export function BrowserPdfView(props: PdfViewProps): ReactElement | null {
  const { html, handleMessage } = usePdfPage(props);
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function receiveMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) handleMessage(data);
    }
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, [handleMessage]);

  if (html === null) return null;
  return (
    <iframe
      ref={frameRef}
      title={props.label}
      sandbox="allow-scripts"
      srcDoc={html + BRIDGE_SCRIPT}
      style={{ flex: 1, border: 0 }}
    />
  );
}
