import { sumBy, uniq, uniqBy, zip } from 'es-toolkit';
import type { AiMessage } from '../../agent/AiClient';
import { AiError } from '../../agent/AiError';
import { generateText } from '../../agent/chains';
import { formatPassages, selectPassages } from '../../agent/formatPassages';
import { chatPrompt, NO_ANSWER_MARKER } from '../../agent/prompts/chatPrompt';
import { approximateTokenCount, getInputTokenBudget, takeWithinBudget } from '../../agent/tokenBudget';
import { removeCitations, removeImages, resolveCitations } from '../../domain/ai/citations';
import type { ChatAnswer, ChatSettings, NoteSource } from '../../domain/chat/chatMessages';
import type { ChatMessage } from '../../domain/records/recordTypes';
import { findRole } from '../../storage/roles/roleRepository';
import { getAiClient } from '../ai/getAiClient';
import { buildNoteSources } from '../ai/noteSources';
import { retrievePassages, type RetrievedPassage } from '../search/retrievePassages';
import type { Workspace } from '../workspace/Workspace';

interface AnswerRequest {
  settings: ChatSettings;
  earlierMessages: readonly ChatMessage[];
  question: string;
  signal: AbortSignal;
  onProgress(partialAnswer: ChatAnswer): void;
}

const MAX_PASSAGE_COUNT = 12;
const MAX_HISTORY_SHARE = 0.3;

/** A follow-up seldom names its subject, so this also retrieves for the previous and the first question. */
async function retrieveForThread(workspace: Workspace, request: AnswerRequest): Promise<RetrievedPassage[]> {
  const { settings, earlierMessages, question, signal } = request;
  const { scopePageId, scopeTag } = settings;
  const scope = { pageIds: scopePageId ? [scopePageId] : [], tags: scopeTag ? [scopeTag] : [] };
  const questions = earlierMessages.filter(({ role }) => role === 'user').map(({ text }) => text);
  const queries = uniq([question, ...questions.slice(-1), ...questions.slice(0, 1)]);

  const retrievals = await Promise.all(queries.map(query => retrievePassages(workspace, { query, scope, signal })));
  const interleavedPassages = zip(...retrievals.map(({ passages }) => passages))
    .flat()
    .filter(passage => passage !== undefined);
  return uniqBy(interleavedPassages, ({ pageId, text }) => pageId + text).slice(0, MAX_PASSAGE_COUNT);
}

/** Returns the latest answered exchanges that fit. Their markers are removed, as they refer to earlier passages. */
function buildHistory(messages: readonly ChatMessage[], tokenBudget: number): AiMessage[] {
  const exchanges = messages.flatMap(({ role, text }, index): AiMessage[][] => {
    const previousMessage = messages[index - 1];
    if (role !== 'assistant' || text === '' || previousMessage?.role !== 'user') return [];
    const question: AiMessage = { role: 'user', content: previousMessage.text };
    return [[question, { role, content: removeCitations(text) }]];
  });
  const getText = (exchange: AiMessage[]): string => exchange.map(({ content }) => content).join('');
  return takeWithinBudget(exchanges.reverse(), tokenBudget, getText).reverse().flat();
}

export async function generateChatAnswer(workspace: Workspace, request: AnswerRequest): Promise<ChatAnswer> {
  const { settings, earlierMessages, question, signal, onProgress } = request;
  const client = await getAiClient(workspace);
  const retrievedPassages = await retrieveForThread(workspace, request);
  const notFoundAnswer: ChatAnswer = { outcome: 'notFound', text: '', readSources: [], citedSources: [] };
  if (retrievedPassages.length === 0) return notFoundAnswer;

  const roleInstructions = (await findRole(workspace.database, settings.roleId))?.instructions ?? '';
  const tokenBudget = getInputTokenBudget(client) - approximateTokenCount(question + roleInstructions);
  const history = buildHistory(earlierMessages, tokenBudget * MAX_HISTORY_SHARE);
  const historyTokens = sumBy(history, ({ content }) => approximateTokenCount(content));
  const passages = selectPassages(retrievedPassages, tokenBudget - historyTokens);
  if (passages.length === 0) throw new AiError('input_too_long');

  // Matching claims to blocks waits for the whole answer, instead of running for each token.
  const initialSources = buildNoteSources(passages, '');

  function buildAnswer(output: string, outcome: ChatAnswer['outcome'], readSources: NoteSource[]): ChatAnswer {
    return { outcome, readSources, ...resolveCitations(removeImages(output), readSources) };
  }
  function reportText(text: string): void {
    onProgress(buildAnswer(NO_ANSWER_MARKER.startsWith(text.trim()) ? '' : text, 'partial', initialSources));
  }

  reportText('');
  const variables = { roleInstructions, question, passages: formatPassages(passages) };
  const output = await generateText(client, chatPrompt, variables, { history, signal, onText: reportText });
  const answer = buildAnswer(output, 'complete', buildNoteSources(passages, output));
  // A small model may ignore the marker instruction and answer from memory.
  const isUngrounded = answer.citedSources.length === 0 && !retrievedPassages.some(({ isRelevant }) => isRelevant);
  return isUngrounded || output.includes(NO_ANSWER_MARKER)
    ? { ...notFoundAnswer, readSources: initialSources }
    : answer;
}
