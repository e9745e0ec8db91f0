import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewProps } from '@/types/printing';

import { usePdfPage } from './usePdfPage';

// WebView opens a URL that is outside this list in the browser. With '*', each one reaches the handler below.
const ORIGIN_WHITELIST = ['*'];

export function PhonePdfView(props: PdfViewProps): ReactElement | null {
  const { html, handleMessage } = usePdfPage(props);
  const source = useMemo(() => (html === null ? null : { html }), [html]);
  if (!source) return null;
  return (
    <WebView
      source={source}
      accessibilityLabel={props.label}
      originWhitelist={ORIGIN_WHITELIST}
      // iOS also asks about the inline page itself, whose URL is about:blank.
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowFileAccess={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
      onError={() => props.onError()}
      onRenderProcessGone={() => props.onError()}
      onContentProcessDidTerminate={() => props.onError()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
