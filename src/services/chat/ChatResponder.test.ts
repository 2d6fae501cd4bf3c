import { waitForAbort } from '../../../test/fakes/ai/FakeAiClient';
import { enableFakeAi } from '../../../test/support/ai';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { AiError } from '../../agent/AiError';
import { chatPrompt, NO_ANSWER_MARKER } from '../../agent/prompts/chatPrompt';
import { decodeAnswer, type ChatSettings } from '../../domain/chat/chatMessages';
import { createId } from '../../domain/records/recordIds';
import { listChatMessages, listChatThreads } from '../../storage/chat/chatRepository';
import { listRoles } from '../../storage/roles/roleRepository';
import { trashPage } from '../pages/trash';
import { saveRole } from '../roles/roleCommands';
import { addQuestion, deleteChatThread } from './chatCommands';
import { getChatResponder } from './ChatResponder';

const DENDRITE_TEXT = 'Dendrites grow along grain boundaries.';

async function openChat() {
  const workspace = await openTestWorkspace();
  const ai = await enableFakeAi(workspace);
  const page = await addPage(workspace, { title: 'Failures' }, ['Notes from the lab.', DENDRITE_TEXT]);
  const threadId = createId();
  const responder = getChatResponder(workspace);

  async function readLastAnswer() {
    const message = (await listChatMessages(workspace.database, threadId)).at(-1);
    return message?.role === 'assistant' ? decodeAnswer(message) : null;
  }
  async function askQuestion(text: string, settings: Partial<ChatSettings> = {}) {
    await addQuestion(workspace, threadId, { roleId: null, scopePageId: null, scopeTag: null, ...settings }, text);
    await responder.answerLastQuestion(threadId);
    return readLastAnswer();
  }
  return { workspace, ai, page, threadId, responder, askQuestion, readLastAnswer };
}

it('cites the block that matches the question', async () => {
  const { ai, page, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, 'In between [1].');

  const answer = await askQuestion('Where do dendrites grow?');

  expect(answer?.citedSources).toMatchObject([
    { pageId: page.pageId, blockId: page.blockIds[1], excerpt: DENDRITE_TEXT },
  ]);
});

it('cites the block that supports the claim, when another one matches the question', async () => {
  const { ai, page, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, 'Dendrites grow along grain boundaries.\nThe notes come from the lab [1].');

  const answer = await askQuestion('Who saw dendrites grow?');

  expect(answer?.citedSources).toMatchObject([{ blockId: page.blockIds[0], excerpt: 'Notes from the lab.' }]);
});

it('removes a citation that points at no retrieved passage', async () => {
  const { ai, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, 'Along boundaries [1], and fast [40].');

  expect((await askQuestion('Where do dendrites grow?'))?.text).toBe('Along boundaries [1], and fast.');
});

it('does not call the model when no passage is retrieved', async () => {
  const { ai, askQuestion } = await openChat();

  expect((await askQuestion('Sourdough hydration?'))?.outcome).toBe('notFound');
  expect(ai.calls).toEqual([]);
});

it('reports no answer when the model finds none in the passages', async () => {
  const { ai, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, NO_ANSWER_MARKER);

  expect(await askQuestion('Who discovered dendrites?')).toMatchObject({ outcome: 'notFound', text: '' });
});

it('discards an uncited answer when no passage matches the question', async () => {
  const { ai, page, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, 'Use 75% water.');

  expect((await askQuestion('Sourdough hydration?', { scopePageId: page.pageId }))?.outcome).toBe('notFound');
});

it('gives a follow-up the earlier exchange and its passages', async () => {
  const { ai, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, 'Along boundaries [1].');
  await askQuestion('Where do dendrites grow?');

  await askQuestion('Why?');

  expect(ai.calls[1]?.messages.slice(1)).toEqual([
    { role: 'user', content: 'Where do dendrites grow?' },
    { role: 'assistant', content: 'Along boundaries.' },
    { role: 'user', content: expect.stringContaining(DENDRITE_TEXT) },
  ]);
});

it.each(['page', 'tag'])('reads only the pages in a %s scope', async scopeKind => {
  const { workspace, askQuestion } = await openChat();
  const { pageId } = await addPage(workspace, { title: 'Neurons', tags: ['biology'] }, ['Dendrites receive signals.']);

  const answer = await askQuestion(
    'Dendrites?',
    scopeKind === 'page' ? { scopePageId: pageId } : { scopeTag: 'biology' },
  );

  expect(answer?.readSources.map(source => source.pageId)).toEqual([pageId]);
});

it('does not read a trashed page', async () => {
  const { workspace, page, askQuestion } = await openChat();
  await trashPage(workspace, page.pageId);

  expect((await askQuestion('Where do dendrites grow?'))?.readSources).toEqual([]);
});

it('adds the instructions of the user’s role to the system message', async () => {
  const { workspace, ai, askQuestion } = await openChat();
  await saveRole(workspace, null, { name: 'Poet', instructions: 'Answer in verse.' });
  const [role] = await listRoles(workspace.database);

  await askQuestion('Dendrites?', { roleId: role?.id });

  expect(ai.calls[0]?.messages[0]?.content).toContain('Answer in verse.');
});

it('keeps the streamed text after Stop', async () => {
  const { ai, threadId, responder, askQuestion } = await openChat();
  ai.respondTo(chatPrompt, waitForAbort);
  const answer = askQuestion('Dendrites?');
  await waitUntil(() => ai.calls.length === 1);
  ai.calls[0]?.onText?.('They grow');

  const activity = responder.activities.getState()[threadId];
  if (activity?.status === 'answering') activity.stop();

  expect(await answer).toMatchObject({ outcome: 'partial', text: 'They grow' });
});

it('keeps the earlier answer when answering again fails', async () => {
  const { ai, threadId, responder, askQuestion, readLastAnswer } = await openChat();
  ai.respondTo(chatPrompt, 'First answer', ({ onText }) => {
    onText?.('Sec');
    return new AiError('timeout');
  });
  await askQuestion('Dendrites?');

  await responder.answerLastQuestion(threadId);

  expect((await readLastAnswer())?.text).toBe('First answer');
});

it('restores a deleted thread with its messages', async () => {
  const { workspace, threadId, askQuestion, readLastAnswer } = await openChat();
  const answer = await askQuestion('Dendrites?');
  const restoreThread = await deleteChatThread(workspace, threadId);
  expect(await listChatThreads(workspace.database, '', 10)).toEqual([]);

  await restoreThread();

  expect(await listChatThreads(workspace.database, '', 10)).toHaveLength(1);
  expect(await readLastAnswer()).toEqual(answer);
});
