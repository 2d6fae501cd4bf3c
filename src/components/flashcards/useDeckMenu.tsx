import { useState, type ReactElement, type ReactNode } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getDeckTitle } from '../../domain/flashcards/describeCards';
import { showUndoToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useRunUndoable } from '../../hooks/core/useRunUndoable';
import { openPage } from '../../navigation/navigator';
import { deleteDeck, renameDeck, saveDeckAsPage } from '../../services/flashcards/decks';
import { MenuSheet, TextPromptSheet } from '../common';
import { deckNameField } from './DeckPickerRow';

interface DeckMenuHandlers {
  /** Receives the deck's name after a rename, and again after its Undo. */
  onNameChange?(deckName: string): void;
  onDelete?(): void;
}

interface DeckMenu {
  openDeckMenu(deckName: string): void;
  deckMenuElement: ReactNode;
}

export function useDeckMenu({ onNameChange, onDelete }: DeckMenuHandlers = {}): DeckMenu {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const runUndoable = useRunUndoable();
  const [openSheet, setOpenSheet] = useState<{ kind: 'menu' | 'rename'; deckName: string } | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function submitName(deckName: string, newName: string): Promise<void> {
    const undoRename = await renameDeck(workspace, deckName, newName);
    onNameChange?.(newName);
    showUndoToast('Deck renamed', () => runOperation(() => undoRename().then(() => onNameChange?.(deckName))));
  }

  function removeDeck(deckName: string): void {
    onDelete?.();
    runUndoable('Deck deleted', () => deleteDeck(workspace, deckName));
  }

  function renderMenu(deckName: string): ReactElement {
    return (
      <MenuSheet
        title={getDeckTitle(deckName)}
        items={[
          { icon: 'pencil-outline', title: 'Rename', onPress: () => setOpenSheet({ kind: 'rename', deckName }) },
          {
            icon: 'file-document-plus-outline',
            title: 'Save as a page',
            subtitle: 'A copy that search and chat can use',
            onPress: () => runOperation(async () => openPage(await saveDeckAsPage(workspace, deckName))),
          },
          { icon: 'trash-can-outline', title: 'Delete deck', isDestructive: true, onPress: () => removeDeck(deckName) },
        ]}
        onClose={closeSheet}
      />
    );
  }

  function renderRenameSheet(deckName: string): ReactElement {
    return (
      <TextPromptSheet
        title="Rename deck"
        field={{ ...deckNameField, hint: 'The name of another deck merges the two.' }}
        initialText={deckName}
        onSubmit={newName => submitName(deckName, newName)}
        onClose={closeSheet}
      />
    );
  }

  return {
    openDeckMenu: deckName => setOpenSheet({ kind: 'menu', deckName }),
    deckMenuElement: openSheet && (openSheet.kind === 'menu' ? renderMenu : renderRenameSheet)(openSheet.deckName),
  };
}
