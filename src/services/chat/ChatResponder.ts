import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { runWithAbortListener } from '../../domain/async/abortSignals';
import { encodeAnswer, type ChatAnswer } from '../../domain/chat/chatMessages';
import { logUnexpectedError, UserFacingError } from '../../domain/errors';
import { createRecord } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { ChatMessage } from '../../domain/records/recordTypes';
import { listChatMessages } from '../../storage/chat/chatRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { generateChatAnswer } from './generateChatAnswer';

export type AnswerActivity =
  | {
      status: 'answering';
      /** Null while passages are being retrieved. */
      partialAnswer: ChatAnswer | null;
      stop(): void;
    }
  | { status: 'failed'; error: unknown };

/** Answers questions outside any screen, so that an answer is still saved after the user leaves the chat. */
class ChatResponder {
  /** By thread id. An idle thread has no entry. */
  readonly activities = createStore<Record<string, AnswerActivity>>(() => ({}));

  constructor(private readonly workspace: Workspace) {}

  /** Answers the thread's last question, replacing its answer if it has one. A failure is reported in `activities`. */
  async answerLastQuestion(threadId: string): Promise<void> {
    if (this.activities.getState()[threadId]?.status === 'answering') return;
    const controller = new AbortController();
    const stop = (): void => controller.abort();
    const reportProgress = (partialAnswer: ChatAnswer | null): void =>
      this.activities.setState({ [threadId]: { status: 'answering', partialAnswer, stop } });

    reportProgress(null);
    try {
      await runWithAbortListener(this.workspace.closeSignal, stop, () =>
        this.generateAndSave(threadId, controller.signal, reportProgress),
      );
    } catch (error) {
      if (!controller.signal.aborted) return this.reportFailure(threadId, error);
    }
    this.activities.setState(activities => omit(activities, [threadId]), true);
  }

  private reportFailure(threadId: string, error: unknown): void {
    logUnexpectedError(this.workspace.platform, `Answer in thread ${threadId}`, error);
    this.activities.setState({ [threadId]: { status: 'failed', error } });
  }

  private async generateAndSave(
    threadId: string,
    signal: AbortSignal,
    reportProgress: (partialAnswer: ChatAnswer) => void,
  ): Promise<void> {
    const { database } = this.workspace;
    const thread = await findRecord(database, 'chatThread', threadId);
    const messages = await listChatMessages(database, threadId);
    const question = messages.filter(({ role }) => role === 'user').at(-1);
    if (!thread || !question) throw new UserFacingError('This chat was deleted.');

    let partialAnswer: ChatAnswer | undefined;
    try {
      const answer = await generateChatAnswer(this.workspace, {
        settings: thread,
        earlierMessages: messages.slice(0, messages.indexOf(question)),
        question: question.text,
        signal,
        onProgress(latestAnswer) {
          partialAnswer = latestAnswer;
          reportProgress(latestAnswer);
        },
      });
      await this.saveAnswer(question, answer);
    } catch (error) {
      // An incomplete answer is kept, but never replaces an earlier answer to the same question.
      if (partialAnswer?.text && messages.at(-1) === question) await this.saveAnswer(question, partialAnswer);
      throw error;
    }
  }

  private saveAnswer({ id, threadId, order }: ChatMessage, answer: ChatAnswer): Promise<void> {
    const { store } = this.workspace;
    const createdAt = store.getTimestamp();
    const change = createRecord(
      'chatMessage',
      { threadId, role: 'assistant', order: order + 1, createdAt, ...encodeAnswer(answer) },
      deriveId('chatAnswer', id),
    );
    return store.commitAction('chat.answer', [change]);
  }
}

export const getChatResponder = defineWorkspaceService(workspace => new ChatResponder(workspace));
