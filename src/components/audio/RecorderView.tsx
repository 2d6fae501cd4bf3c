import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getDraftTitle, recordingKinds, type RecordingDraft } from '../../domain/audio/recordingDraft';
import { useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack } from '../../navigation/navigator';
import { Banner, Button, ButtonRow, Card, ConfirmSheet, EmptyState, IconButton, Screen, TextField } from '../common';
import { RecorderCard } from './RecorderCard';

/** The recording in progress. Leaving this screen does not stop it. */
export function RecorderView({ draft }: { draft: RecordingDraft }): ReactElement {
  const { runInBackground } = useWorkspace();
  const runOperation = useRunOperation();
  const { session, status, togglePause } = useRecordingSession();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isRecording = status === 'recording';
  const isSaving = status === 'saving';
  const isUnsaved = status === 'unsaved';
  const finishRecording = (): Promise<void> => session.finishRecording();

  function discardRecording(): void {
    goBack();
    runOperation(() => session.discardRecording());
  }

  const footer = isUnsaved ? (
    <Button label="Save again" onPress={() => runOperation(finishRecording)} />
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isRecording ? 'pause' : 'microphone-outline'}
        label={isRecording ? 'Pause' : 'Resume'}
        disabled={isSaving}
        onPress={togglePause}
      />
      <Button
        icon="stop"
        label="Stop"
        isLoading={isSaving}
        onPress={() => runInBackground('Save a recording', finishRecording)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      titleStyle="inline"
      title={recordingKinds[draft.kind].label}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Discard recording"
          disabled={isSaving}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      }
      footer={footer}
    >
      {status === 'interrupted' && (
        <Banner
          icon="phone-paused-outline"
          message="A call or another app interrupted the recording. If it doesn’t continue by itself, tap Resume."
        />
      )}
      {isUnsaved ? (
        <Card>
          <EmptyState
            icon="content-save-alert-outline"
            tone="rose"
            title="This recording isn’t saved yet"
            message="Its audio is still on this device. Free up some space, then save again."
          />
        </Card>
      ) : (
        <RecorderCard />
      )}
      {draft.kind === 'meeting' && (
        <TextField
          label="Title"
          placeholder={getDraftTitle(draft)}
          value={draft.title}
          readOnly={isSaving}
          returnKeyType="done"
          onChangeText={title => runOperation(() => session.updateDraft({ title }))}
        />
      )}
      <TextField
        multiline
        label="Notes"
        placeholder="Type while you record"
        value={draft.notes}
        readOnly={isSaving}
        onChangeText={notes => runOperation(() => session.updateDraft({ notes }))}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard this recording?"
          message="Its audio and notes will be deleted. This can’t be undone."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={discardRecording}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
