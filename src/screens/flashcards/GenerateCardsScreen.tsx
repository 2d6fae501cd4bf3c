import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AiTaskStatus } from '../../components/ai/AiTaskStatus';
import { RequireAiSource } from '../../components/ai/SetUpAi';
import { Button, ConfirmSheet, EmptyState, IconButton, ListGroup, ListSkeleton, Screen } from '../../components/common';
import { DeckPickerRow } from '../../components/flashcards/DeckPickerRow';
import { ProposalList } from '../../components/flashcards/ProposalList';
import { useWorkspace } from '../../context/WorkspaceContext';
import { MAX_DECK_NAME_LENGTH } from '../../domain/flashcards/cardFields';
import { formatCount } from '../../domain/text/formatCount';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { showErrorToast, showToast } from '../../hooks/core/toasts';
import { useCardProposals } from '../../hooks/flashcards/useCardProposals';
import { usePage } from '../../hooks/pages/usePageQueries';
import { replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { addCards } from '../../services/flashcards/cards';

export function GenerateCardsScreen({ route }: RouteProps<'GenerateCards'>): ReactElement {
  const { pageId } = route.params;
  const workspace = useWorkspace();
  const pageTitle = usePage(pageId).data?.title ?? '';
  const { isLoaded, proposals, chosenDeckName, task, chooseDeck, updateProposal, clearProposals } =
    useCardProposals(pageId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const deckName = chosenDeckName ?? truncateToLine(pageTitle, MAX_DECK_NAME_LENGTH);
  const selectedCards = proposals
    .filter(({ isSelected }) => isSelected)
    .map(({ id, front, back }) => ({ id, front, back, deckName, sourcePageId: pageId }));
  const hasProposals = proposals.length > 0;

  const saving = useMutation({
    async mutationFn() {
      await addCards(workspace, selectedCards);
      clearProposals();
      replaceScreen('Deck', { deckName });
      showToast(`${formatCount(selectedCards.length, 'card')} added`, { kind: 'success' });
    },
    onError: showErrorToast,
  });

  function renderWithoutProposals(): ReactNode {
    const { status } = task.state;
    if (!isLoaded || status === 'running') return <ListSkeleton />;
    return (
      <EmptyState
        icon="cards-outline"
        tone="teal"
        title={status === 'done' ? 'No new cards' : 'No cards yet'}
        message={
          status === 'done'
            ? 'Nothing was found beyond the cards this page already has.'
            : 'AI drafts cards from this page. None is saved until you choose.'
        }
        action={{ label: 'Suggest cards', onPress: task.startTask }}
      />
    );
  }

  const saveButton = (
    <Button
      label={`Add ${formatCount(selectedCards.length, 'card')}`}
      disabled={selectedCards.length === 0}
      isLoading={saving.isPending}
      onPress={saving.mutate}
    />
  );
  const deckPicker = (
    <ListGroup>
      <DeckPickerRow deckName={deckName} onChange={chooseDeck} />
    </ListGroup>
  );

  return (
    <Screen
      title="Make flashcards"
      subtitle={pageTitle}
      titleStyle="inline"
      isScrollable={false}
      actions={
        hasProposals && (
          <IconButton icon="trash-can-outline" label="Discard suggestions" onPress={() => setIsDiscarding(true)} />
        )
      }
      footer={hasProposals && saveButton}
    >
      <AiTaskStatus task={task} label="Writing cards" />
      {hasProposals ? (
        <ProposalList proposals={proposals} header={deckPicker} onChange={updateProposal} />
      ) : (
        <RequireAiSource message="Turn any page into cards that you check before saving.">
          {renderWithoutProposals()}
        </RequireAiSource>
      )}
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title="Discard these suggestions?"
          message="They haven’t been added to a deck. Your edits to them go too."
          confirmLabel="Discard"
          onConfirm={clearProposals}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}
