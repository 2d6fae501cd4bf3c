import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlSnippetProps } from '../../aiPlatform';

const DOCUMENT_HEAD = '<meta name="viewport" content="width=device-width, initial-scale=1"><body style="margin: 0">';

function shouldLoadInWebView({ url }: { url: string }): boolean {
  if (url.startsWith('https://')) void Linking.openURL(url);
  return url === 'about:blank';
}

export function WebViewHtmlSnippet({ html, height, accessibilityLabel }: HtmlSnippetProps): ReactElement {
  return (
    <View aria-label={accessibilityLabel} style={{ height }}>
      <WebView
        source={{ html: DOCUMENT_HEAD + html }}
        originWhitelist={['*']}
        javaScriptEnabled={false}
        onShouldStartLoadWithRequest={shouldLoadInWebView}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
