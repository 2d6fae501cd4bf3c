import { getPageTitle } from '../../domain/pages/pageText';
import type { Page } from '../../domain/records/recordTypes';
import { formatBlocksAsMarkdown } from '../pages/markdownPages';
import type { EditorSession } from './EditorSession';

/** Opens the share sheet with the page as Markdown, unsaved text included. */
export async function sharePage({ workspace, document }: EditorSession, page: Page): Promise<void> {
  const title = getPageTitle(page);
  const tags = page.tags.map(tag => `#${tag}`).join(' ');
  const body = await formatBlocksAsMarkdown(workspace, document.listBlocks());
  await workspace.platform.shareSheet.shareText({
    title,
    text: [`# ${title}`, tags, body].filter(Boolean).join('\n\n'),
  });
}
