import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EngineViewProps } from '../../engineView';
import { convertPathToUri } from './fileUris';

export function WebViewEngine(props: EngineViewProps): ReactElement {
  const { ref, assetPath, accessibilityLabel, onLoad, onMessage, onCrash } = props;
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: message => webViewRef.current?.postMessage(message) }), []);
  const uri = convertPathToUri(`${Platform.OS === 'ios' ? MainBundlePath : '/android_asset'}/${assetPath}`);

  return (
    <WebView
      ref={webViewRef}
      aria-label={accessibilityLabel}
      source={{ uri }}
      allowingReadAccessToURL={uri.slice(0, uri.lastIndexOf('/'))}
      // The library hands any address outside this list to the system, so the handler below must see all of them.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:') && url.endsWith(assetPath)}
      onLoad={onLoad}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      allowsLinkPreview={false}
      bounces={false}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      // A larger system font would move the invisible text layer off the printed text.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
