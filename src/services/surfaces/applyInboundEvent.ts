import { ApiError, ServerUnreachableError } from '../../api/apiErrors';
import { fetchWebArticle } from '../../api/webApi';
import { buildBlockChanges, identifyDrafts, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { UserFacingError } from '../../domain/errors';
import { ensureInbox, INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import {
  buildArticleDrafts,
  buildSharedTextDrafts,
  buildWarningDraft,
  findSharedUrl,
  type InboundEvent,
} from '../../domain/surfaces/inboundEvents';
import { getLastBlockOrder } from '../../storage/pages/blockRepository';
import { findRecord, findRecords } from '../../storage/replica/recordQueries';
import { getAttachmentPath } from '../../storage/surfaces/inboundQueue';
import { importMedia } from '../media/importMedia';
import { buildNewPage } from '../pages/createPage';
import { setTodoChecked } from '../pages/todos';
import type { Workspace } from '../workspace/Workspace';

type EventOf<Type> = Extract<InboundEvent, { type: Type }>;

/** Blocks for the Inbox, and the records that they refer to. */
interface InboxEntry {
  drafts: BlockDraft[];
  changes?: RecordChange[];
}

/** Statuses after which the same request can succeed later. */
const RETRYABLE_STATUSES = [401, 429, 500, 503];
/** A todo that the replica lacks may not be pulled yet. After this long, it is taken to be purged. */
const MISSING_TODO_TIMEOUT_MS = 30 * 24 * 60 * 60_000;

/** Commits the entry in one action. Block ids derive from `idSeed`, so a repeat after a crash finds them and stops. */
async function addToInboxOnce(
  { database, store }: Workspace,
  idSeed: string,
  buildEntry: () => InboxEntry | Promise<InboxEntry>,
): Promise<void> {
  const firstBlockIds = identifyDrafts(INBOX_PAGE_ID, [{ type: 'text', content: {} }], idSeed).blocks.map(
    ({ id }) => id,
  );
  await store.flush();
  if ((await findRecords(database, 'block', firstBlockIds)).length > 0) return;

  const { drafts, changes = [] } = await buildEntry();
  const afterOrder = await getLastBlockOrder(database, INBOX_PAGE_ID);
  const blockChanges = buildBlockChanges(INBOX_PAGE_ID, drafts, { afterOrder, idSeed });
  await store.commitAction('inbox.capture', [ensureInbox(), ...changes, ...blockChanges]);
}

async function buildFileEntry(workspace: Workspace, { id, fileName, mime }: EventOf<'file'>): Promise<InboxEntry> {
  const file = { path: await getAttachmentPath(workspace.platform, id), name: fileName, mime };
  try {
    const options = { pageId: INBOX_PAGE_ID, id: deriveId(id, 'media'), keepsSource: true };
    const { media, change } = await importMedia(workspace, file, options);
    return { drafts: [{ type: media.kind, mediaId: media.id, content: { text: '', fileName } }], changes: [change] };
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return { drafts: [buildWarningDraft(`“${fileName}” wasn’t saved. ${error.message}`)] };
  }
}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof ServerUnreachableError || (error instanceof ApiError && RETRYABLE_STATUSES.includes(error.status))
  );
}

async function buildArticleEntry(workspace: Workspace, eventId: string, url: string): Promise<InboxEntry> {
  if (!workspace.platform.network.getState().isConnected) throw new ServerUnreachableError();
  try {
    const article = await fetchWebArticle(workspace.api, url);
    const title = article.title || article.url;
    const page = await buildNewPage(workspace, { title, parentId: INBOX_PAGE_ID }, deriveId(eventId, 'page'));
    return {
      drafts: [{ type: 'embed', content: { pageId: page.id, text: title } }],
      changes: [page, ...buildBlockChanges(page.id, buildArticleDrafts(article), { idSeed: page.id })],
    };
  } catch (error) {
    if (!(error instanceof ApiError) || isRetryable(error)) throw error;
    return { drafts: [buildWarningDraft(`Sheaf couldn’t read the article at ${url}, so it saved only the link.`)] };
  }
}

/** The link is saved at once. Its article follows when the server can be reached. */
async function applyTextEvent(
  workspace: Workspace,
  { id, text, title, savesArticle }: EventOf<'text'>,
): Promise<boolean> {
  await addToInboxOnce(workspace, id, () => ({ drafts: buildSharedTextDrafts(text, title) }));
  const url = savesArticle ? findSharedUrl(text) : null;
  try {
    if (url) await addToInboxOnce(workspace, `${id}/article`, () => buildArticleEntry(workspace, id, url));
    return true;
  } catch (error) {
    if (isRetryable(error)) return false;
    throw error;
  }
}

async function applyTodoEvent(
  workspace: Workspace,
  { blockId, isChecked, createdAtMs }: EventOf<'todo'>,
): Promise<boolean> {
  const block = await findRecord(workspace.database, 'block', blockId);
  if (!block) return workspace.platform.getTime() - createdAtMs > MISSING_TODO_TIMEOUT_MS;
  if (block.type === 'todo' && block.deletedAt === null) await setTodoChecked(workspace, blockId, isChecked);
  return true;
}

/** Turns `event` into ordinary actions. Returns false when part of it must wait for the server. */
export async function applyInboundEvent(workspace: Workspace, event: InboundEvent): Promise<boolean> {
  if (event.type === 'text') return applyTextEvent(workspace, event);
  if (event.type === 'todo') return applyTodoEvent(workspace, event);
  await addToInboxOnce(workspace, event.id, () => buildFileEntry(workspace, event));
  return true;
}
