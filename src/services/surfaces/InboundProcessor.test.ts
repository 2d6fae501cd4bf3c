import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, readBlockTexts } from '../../../test/support/records';
import { ApiError } from '../../api/apiErrors';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { createId } from '../../domain/records/recordIds';
import { buildInboundEvent, type InboundPayload } from '../../domain/surfaces/inboundEvents';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { appendInboundEvent, getAttachmentPath, listInboundEvents } from '../../storage/surfaces/inboundQueue';
import { getMediaFile } from '../media/getMediaFile';
import { setTodoChecked } from '../pages/todos';
import { getInboundProcessor } from './InboundProcessor';

const note: InboundPayload = { type: 'text', text: 'Call the lab' };
const ARTICLE_URL = 'https://example.com/batteries';

async function appendEvent({ platform, storageKey }: TestWorkspace, payload: InboundPayload, overrides = {}) {
  const event = { ...buildInboundEvent(payload, storageKey, platform.getTime()), ...overrides };
  await appendInboundEvent(platform, event);
  return event;
}

async function appendFile(workspace: TestWorkspace, fileName: string, mime: string, bytes: number[]) {
  const event = await appendEvent(workspace, { type: 'file', fileName, mime });
  await workspace.platform.files.writeBytes(
    await getAttachmentPath(workspace.platform, event.id),
    new Uint8Array(bytes),
  );
}

const drainQueue = (workspace: TestWorkspace) => getInboundProcessor(workspace).drainQueue();
const readInbox = (workspace: TestWorkspace) => readBlockTexts(workspace, INBOX_PAGE_ID);
const listInboxBlocks = (workspace: TestWorkspace) => listPageBlocks(workspace.database, INBOX_PAGE_ID);

let workspace: TestWorkspace;
beforeEach(async () => {
  workspace = await openTestWorkspace();
});

describe('delivery', () => {
  it('adds captures to the Inbox in the order they were made', async () => {
    await appendEvent(workspace, { type: 'text', text: 'Second' }, { createdAtMs: 2 });
    await appendEvent(workspace, { type: 'text', text: 'First' }, { createdAtMs: 1 });

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual(['First', 'Second']);
  });

  it('applies a capture once after a crash that follows its commit', async () => {
    const event = await appendEvent(workspace, note);
    await drainQueue(workspace);
    const blocksBeforeCrash = await listInboxBlocks(workspace);
    await workspace.database.query('DELETE FROM applied_inbound_events');
    await appendInboundEvent(workspace.platform, event);

    await drainQueue(workspace);

    expect(await listInboxBlocks(workspace)).toEqual(blocksBeforeCrash);
  });

  it('does not tick a todo again when its event is delivered twice', async () => {
    const {
      blockIds: [blockId = ''],
    } = await addPage(workspace, {}, [{ type: 'todo' }]);
    const event = await appendEvent(workspace, { type: 'todo', blockId, isChecked: true });
    await drainQueue(workspace);
    await setTodoChecked(workspace, blockId, false);
    await appendInboundEvent(workspace.platform, event);

    await drainQueue(workspace);

    expect(await findRecord(workspace.database, 'block', blockId)).toMatchObject({ checked: false });
  });

  it('keeps a tick whose todo is not pulled yet', async () => {
    const event = await appendEvent(workspace, { type: 'todo', blockId: createId(), isChecked: true });

    await drainQueue(workspace);

    expect(await listInboundEvents(workspace.platform)).toEqual([event]);
  });

  it('applies an event on the next drain after a failed write', async () => {
    await appendEvent(workspace, note);
    jest.spyOn(workspace.store, 'commitAction').mockRejectedValueOnce(new Error('Disk full'));
    await drainQueue(workspace);

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual(['Call the lab']);
  });

  it('applies the other events when one file is corrupt', async () => {
    await workspace.platform.files.writeBytes('/inbound/corrupt.json', new Uint8Array([123]));
    await appendEvent(workspace, note);

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual(['Call the lab']);
  });
});

describe('accounts', () => {
  it('leaves the event of another account in the queue', async () => {
    const event = await appendEvent(workspace, note, { storageKey: 'other-account' });

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual([]);
    expect(await listInboundEvents(workspace.platform)).toEqual([event]);
  });

  it('asks before applying an event that was made for no account', async () => {
    const event = await appendEvent(workspace, note, { storageKey: undefined });

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual([]);
    expect(getInboundProcessor(workspace).state.getState().unclaimedEvents).toEqual([event]);
  });

  it('applies an event that the user claims', async () => {
    const event = await appendEvent(workspace, note, { storageKey: undefined });

    await getInboundProcessor(workspace).claimEvents([event]);

    expect(await readInbox(workspace)).toEqual(['Call the lab']);
  });
});

describe('files', () => {
  it.each([
    ['Chart.png', 'image/png', 'image'],
    ['Paper.pdf', 'application/pdf', 'pdf'],
  ])('stores %s as a media block', async (fileName, mime, expectedType) => {
    await appendFile(workspace, fileName, mime, [1, 2, 3]);

    await drainQueue(workspace);

    const [block] = await listInboxBlocks(workspace);
    const { path } = await getMediaFile(workspace, block?.mediaId ?? '');
    expect([block?.type, ...(await workspace.platform.files.readBytes(path))]).toEqual([expectedType, 1, 2, 3]);
  });

  it('removes an applied event and its attachment', async () => {
    await appendFile(workspace, 'Chart.png', 'image/png', [1]);

    await drainQueue(workspace);

    expect(await workspace.platform.files.listFiles('/inbound')).toEqual([]);
  });

  it('says in the Inbox why a file was refused', async () => {
    await appendFile(workspace, 'Empty.pdf', 'application/pdf', []);

    await drainQueue(workspace);

    expect(await readInbox(workspace)).toEqual(['“Empty.pdf” wasn’t saved. This file is empty.']);
  });
});

describe('articles', () => {
  beforeEach(async () => {
    await appendEvent(workspace, { type: 'text', text: ARTICLE_URL, savesArticle: true });
    await drainQueue(workspace);
    workspace.platform.network.setState({ isConnected: true });
  });

  it('saves the link while offline', async () => {
    expect(await listInboxBlocks(workspace)).toMatchObject([{ type: 'embed', content: { url: ARTICLE_URL } }]);
  });

  it('saves the text literally as a page once online', async () => {
    const article = {
      url: ARTICLE_URL,
      title: 'Batteries',
      siteName: '',
      excerpt: '',
      text: 'From $5 to $9.\n\n[[a]] *b*',
    };
    jest.spyOn(workspace.api, 'get').mockResolvedValue({ data: article });

    await drainQueue(workspace);

    const [, pagePreview] = await listInboxBlocks(workspace);
    const [, ...paragraphs] = await listPageBlocks(workspace.database, String(pagePreview?.content.pageId));
    expect(paragraphs.map(getBlockPlainText)).toEqual(['From $5 to $9.', '[[a]] *b*']);
  });

  it('adds a warning after the link when the article cannot be read', async () => {
    jest.spyOn(workspace.api, 'get').mockRejectedValue(new ApiError('Unreadable', 422, 'article_unreadable'));

    await drainQueue(workspace);

    expect((await listInboxBlocks(workspace)).map(block => block.type)).toEqual(['embed', 'callout']);
  });

  it('keeps the event while the server is unavailable', async () => {
    jest.spyOn(workspace.api, 'get').mockRejectedValue(new ApiError('Unavailable', 503, 'unavailable'));

    await drainQueue(workspace);

    expect(await listInboundEvents(workspace.platform)).toHaveLength(1);
  });
});
