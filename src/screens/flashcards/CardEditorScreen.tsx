import { pickBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  Button,
  DiscardGuard,
  FormError,
  FormTextField,
  GroupLabel,
  IconButton,
  ListGroup,
  Screen,
} from '../../components/common';
import { CardView } from '../../components/flashcards/CardView';
import { DeckPickerRow } from '../../components/flashcards/DeckPickerRow';
import { SourcePageRow } from '../../components/flashcards/SourcePageRow';
import { useWorkspace } from '../../context/WorkspaceContext';
import { cardFieldsSchema, type CardFields } from '../../domain/flashcards/cardFields';
import { showToast } from '../../hooks/core/toasts';
import { useDebouncedValue } from '../../hooks/core/useDebouncedValue';
import { useFormRecovery } from '../../hooks/core/useFormRecovery';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { useServerForm } from '../../hooks/core/useServerForm';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { addCards, deleteCard, editCard } from '../../services/flashcards/cards';

const PREVIEW_DELAY_MS = 300;

/** Edits a card, or adds cards one after another. */
export function CardEditorScreen({ route }: RouteProps<'CardEditor'>): ReactElement {
  const { card, deckName = '' } = route.params ?? {};
  const workspace = useWorkspace();
  const runUndoable = useRunUndoable();
  const form = useServerForm<CardFields>({
    schema: cardFieldsSchema,
    defaultValues: card ?? { front: '', back: '', deckName, sourcePageId: null },
    onSubmit: saveCard,
  });
  useFormRecovery(card ? `card:${card.id}` : `newCard:${deckName}`, form);
  const fields = form.watch();
  const previewFront = useDebouncedValue(fields.front, PREVIEW_DELAY_MS);
  const previewBack = useDebouncedValue(fields.back, PREVIEW_DELAY_MS);
  const hasChanges = card ? form.formState.isDirty : fields.front !== '' || fields.back !== '';

  async function saveCard(savedFields: CardFields): Promise<void> {
    if (card) {
      // An unchanged field is not written, so that another device's edit of it is kept.
      const changedFields = pickBy(savedFields, (value, field) => value !== card[field]);
      await editCard(workspace, card.id, changedFields);
      goBack();
    } else {
      await addCards(workspace, [savedFields]);
      form.reset({ ...savedFields, front: '', back: '' });
      showToast('Card added', { kind: 'success' });
    }
  }

  function removeCard(cardId: string): void {
    form.reset();
    runUndoable('Card deleted', async () => {
      const undoDeletion = await deleteCard(workspace, cardId);
      goBack();
      return undoDeletion;
    });
  }

  return (
    <Screen
      title={card ? 'Edit card' : 'New card'}
      titleStyle="inline"
      actions={card && <IconButton icon="trash-can-outline" label="Delete card" onPress={() => removeCard(card.id)} />}
      footer={
        <>
          <FormError message={form.formErrorMessage} />
          <Button label={card ? 'Save card' : 'Add card'} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <ListGroup>
        <DeckPickerRow
          deckName={fields.deckName}
          onChange={name => form.setValue('deckName', name, { shouldDirty: true })}
        />
        {fields.sourcePageId !== null && (
          <SourcePageRow
            pageId={fields.sourcePageId}
            onUnlink={() => form.setValue('sourcePageId', null, { shouldDirty: true })}
          />
        )}
      </ListGroup>
      <FormTextField multiline control={form.control} name="front" label="Question" />
      <FormTextField
        multiline
        control={form.control}
        name="back"
        label="Answer"
        hint="Both sides take Markdown, and math between $ signs."
      />
      {previewFront.trim() !== '' && (
        <>
          <GroupLabel>Preview</GroupLabel>
          <CardView front={previewFront} back={previewBack || undefined} />
        </>
      )}
      <DiscardGuard hasChanges={hasChanges && !form.isSubmitting} />
    </Screen>
  );
}
