import { useState, type ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { useTrashedCardCount } from '../../hooks/flashcards/useFlashcardQueries';
import { openScreen } from '../../navigation/navigator';
import { Banner, ListGroup, ListRow } from '../common';
import { PagePickerSheet } from '../pages/PagePickerSheet';

/** The sources of cards other than typing, and a notice of the cards that the trash hides. */
export function AddCardsGroup(): ReactElement {
  const trashedCardCount = useTrashedCardCount();
  const [isPickingPage, setIsPickingPage] = useState(false);

  return (
    <>
      {trashedCardCount > 0 && (
        <Banner
          icon="trash-can-outline"
          message={`Pages in the trash hold ${formatCount(trashedCardCount, 'card')}. Restore a page to keep its cards.`}
          action={{ label: 'Open trash', onPress: () => openScreen('Trash') }}
        />
      )}
      <ListGroup>
        <ListRow
          icon="creation-outline"
          tone="violet"
          title="Make cards from a page"
          subtitle="AI drafts them, and you choose"
          onPress={() => setIsPickingPage(true)}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="blue"
          title="Import cards"
          subtitle="From Anki or a CSV file"
          onPress={() => openScreen('ImportExport', { format: 'flashcards' })}
        />
      </ListGroup>
      {isPickingPage && (
        <PagePickerSheet
          title="Make cards from"
          onSelect={({ id }) => openScreen('GenerateCards', { pageId: id })}
          onClose={() => setIsPickingPage(false)}
        />
      )}
    </>
  );
}
