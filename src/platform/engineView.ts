import type { Ref } from 'react';

export interface EngineViewHandle {
  postMessage(message: string): void;
}

/** Props of a WebView that fills its parent and shows a page that ships with the app. */
export interface EngineViewProps {
  ref: Ref<EngineViewHandle>;
  /** Relative to assets/. */
  assetPath: string;
  accessibilityLabel: string;
  onLoad(): void;
  onMessage(message: string): void;
  /** Called when the page fails to load or the system ends its process. */
  onCrash(): void;
}
