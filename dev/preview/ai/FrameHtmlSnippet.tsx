import type { ReactElement } from 'react';
import type { HtmlSnippetProps } from '../../../src/platform/aiPlatform';

export function FrameHtmlSnippet({ html, height, accessibilityLabel }: HtmlSnippetProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-popups"
      srcDoc={`<base target="_blank"><body style="margin: 0">${html}`}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}
