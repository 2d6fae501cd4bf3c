import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { getPageTitle } from '../../domain/pages/pageText';
import type { Page, Recording } from '../../domain/records/recordTypes';
import { useVoiceNoteText } from '../../hooks/audio/useVoiceNoteText';
import { showOpenToast, showUndoToast } from '../../hooks/core/toasts';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack, openPage } from '../../navigation/navigator';
import { createVoiceNotePage, trashVoiceNote } from '../../services/audio/voiceNotePages';
import { saveVoiceNote } from '../../services/audio/voiceNotes';
import { restorePage } from '../../services/pages/trash';
import { Button, IconButton } from '../common';
import { PagePickerSheet } from '../pages/PagePickerSheet';
import { VoiceNoteFields } from './VoiceNoteFields';
import { VoiceNoteFrame } from './VoiceNoteFrame';

/** A voice note that is not yet on a page. Its text is stored as the user edits it. */
export function VoiceNoteReview({ recording }: { recording: Recording }): ReactElement {
  const navigation = useNavigation();
  const runOperation = useRunOperation();
  const text = useVoiceNoteText(recording);
  const [isPickingPage, setIsPickingPage] = useState(false);

  /** A double tap must not also close the screen beneath. */
  function closeScreen(): void {
    if (navigation.isFocused()) goBack();
  }

  function saveToPage(page: Pick<Page, 'id' | 'title'>): void {
    runOperation(async workspace => {
      await text.saveEdits();
      await saveVoiceNote(workspace, recording.id, page.id);
      closeScreen();
      showOpenToast(`Saved to ${getPageTitle(page)}`, () => openPage(page.id));
    });
  }

  function saveToNewPage(): void {
    runOperation(async workspace => saveToPage(await createVoiceNotePage(workspace, recording)));
  }

  function moveToTrash(): void {
    runOperation(async workspace => {
      await text.saveEdits();
      const pageId = await trashVoiceNote(workspace, recording.id);
      closeScreen();
      showUndoToast('Moved to the trash', () =>
        runOperation(() => restorePage(workspace, pageId).then(() => openPage(pageId))),
      );
    });
  }

  return (
    <VoiceNoteFrame
      recording={recording}
      actions={<IconButton icon="trash-can-outline" label="Move to the trash" onPress={moveToTrash} />}
      footer={
        <>
          <Button
            label="Save to Inbox"
            disabled={text.isTidying}
            onPress={() => saveToPage({ id: INBOX_PAGE_ID, title: 'Inbox' })}
          />
          <Button
            isCompact
            variant="plain"
            label="Save to a page"
            disabled={text.isTidying}
            onPress={() => setIsPickingPage(true)}
          />
        </>
      }
    >
      <VoiceNoteFields recording={recording} text={text} />
      {isPickingPage && (
        <PagePickerSheet
          title="Save to a page"
          extraChoice={{ title: 'New page', icon: 'plus', onPress: saveToNewPage }}
          onSelect={saveToPage}
          onClose={() => setIsPickingPage(false)}
        />
      )}
    </VoiceNoteFrame>
  );
}
