import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { EngineViewProps } from '../../../src/platform/engineView';

/** Gives the page the same two message channels as react-native-webview. */
export function IframeEngine({ ref, assetPath, accessibilityLabel, onLoad, onMessage }: EngineViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: message => frameRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  function handleLoad(): void {
    Object.assign(frameRef.current?.contentWindow ?? {}, { ReactNativeWebView: { postMessage: onMessage } });
    onLoad();
  }

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      src={`/${assetPath}`}
      onLoad={handleLoad}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
