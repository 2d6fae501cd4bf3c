import { listBlockLinks } from '../../domain/blocks/blockText';
import { buildContentChange } from '../../domain/blocks/buildContentChange';
import { bindPageLink, readBindings, type LinkedPage } from '../../domain/inline/bindings';
import { ORDER_STEP } from '../../domain/records/orderKeys';
import { createRecord, type RecordChange } from '../../domain/records/recordChanges';
import type { Block } from '../../domain/records/recordTypes';
import { listBlocksWithMissingTarget } from '../../storage/graph/gapRepository';
import { getLastBlockOrder } from '../../storage/pages/blockRepository';
import { findPageByTitle } from '../../storage/pages/linkedPageRepository';
import { createPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';

function bindTarget(block: Block, title: string, pageId: string): RecordChange {
  const links = { ...readBindings(block.content, 'links') };
  for (const { target } of listBlockLinks(block)) {
    if (target.toLowerCase() === title.toLowerCase()) links[target] = pageId;
  }
  return buildContentChange(block, { links });
}

/** Creates the page `title` unless it exists, and binds the links that were missing it. Returns the page's id. */
export async function createMissingPage(workspace: Workspace, title: string): Promise<string> {
  const { database, store } = workspace;
  const existingPage = await findPageByTitle(database, title);
  const pageId = existingPage?.id ?? (await createPage(workspace, { title }));
  const blocks = await listBlocksWithMissingTarget(database, title);
  await store.commitAction(
    'page.link',
    blocks.map(block => bindTarget(block, title, pageId)),
  );
  return pageId;
}

/** Appends a paragraph that links to `targetPage`. Returns the new block's id. */
export async function appendPageLink(
  { database, store }: Workspace,
  pageId: string,
  targetPage: LinkedPage,
): Promise<string> {
  const { source, links } = bindPageLink({}, targetPage);
  const order = (await getLastBlockOrder(database, pageId)) + ORDER_STEP;
  const change = createRecord('block', { pageId, order, type: 'text', content: { text: `See also ${source}`, links } });
  await store.commitAction('page.link', [change]);
  return change.id;
}
