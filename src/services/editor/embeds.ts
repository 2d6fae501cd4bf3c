import { ApiError, ServerUnreachableError } from '../../api/apiErrors';
import { fetchWebArticle } from '../../api/webApi';
import { mergeContent } from '../../domain/editor/contentEdits';
import type { EditorSession } from './EditorSession';

const MAX_FIELD_LENGTH = 300;

/** Adds the web page's title to a link card. Returns false when the page cannot be read, and the card keeps its address. */
export async function fetchLinkCard(
  { workspace, document }: EditorSession,
  blockId: string,
  url: string,
): Promise<boolean> {
  try {
    const article = await fetchWebArticle(workspace.api, url);
    const [text, siteName, excerpt] = [article.title, article.siteName, article.excerpt].map(value =>
      value.slice(0, MAX_FIELD_LENGTH),
    );
    const block = document.getBlock(blockId);
    if (block?.content.url === url) document.applyEdit({ blocks: [mergeContent(block, { text, siteName, excerpt })] });
    return true;
  } catch (error) {
    if (error instanceof ApiError || error instanceof ServerUnreachableError) return false;
    throw error;
  }
}
