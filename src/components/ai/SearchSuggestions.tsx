import type { ReactElement } from 'react';
import { usePlatform } from '../../context/ServicesContext';

const SUGGESTIONS_HEIGHT = 64;

/** Shows the `suggestionsHtml` of a web search unmodified, as Gemini's terms require. */
export function SearchSuggestions({ html }: { html: string | null }): ReactElement | null {
  const { HtmlSnippet } = usePlatform();
  if (html === null) return null;
  return <HtmlSnippet html={html} height={SUGGESTIONS_HEIGHT} accessibilityLabel="Google Search suggestions" />;
}
