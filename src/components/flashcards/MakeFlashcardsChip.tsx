import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { decodeAnswer } from '../../domain/chat/chatMessages';
import type { ChatMessage } from '../../domain/records/recordTypes';
import { showErrorToast } from '../../hooks/core/toasts';
import { openScreen } from '../../navigation/navigator';
import { saveAnswerAsPage } from '../../services/chat/chatCommands';
import { Chip } from '../common';

/** Saves a chat answer as a page, once, and makes cards from that page. Its React key must be the answer's id. */
export function MakeFlashcardsChip({ question, answer }: { question: string; answer: ChatMessage }): ReactElement {
  const workspace = useWorkspace();
  const pageIdRef = useRef<string>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      pageIdRef.current ??= await saveAnswerAsPage(workspace, question, decodeAnswer(answer));
      openScreen('GenerateCards', { pageId: pageIdRef.current });
    },
    onError: showErrorToast,
  });
  return <Chip label="Make flashcards" onPress={() => !isPending && mutate()} />;
}
