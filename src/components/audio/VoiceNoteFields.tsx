import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isTranscribed } from '../../domain/audio/transcriptLines';
import type { Recording } from '../../domain/records/recordTypes';
import { useAiSource } from '../../hooks/ai/useAiSource';
import type { VoiceNoteText } from '../../hooks/audio/useVoiceNoteText';
import { AiErrorBanner } from '../ai/AiErrorBanner';
import { SetUpAiBanner } from '../ai/SetUpAi';
import { Button, TextField } from '../common';

function TidyButton({ text }: { text: VoiceNoteText }): ReactElement {
  const { isConfigured } = useAiSource();
  if (!isConfigured) return <SetUpAiBanner message="AI can remove filler words and add paragraphs." />;
  if (text.canUndoTidy) {
    return <Button isCompact variant="secondary" icon="undo" label="Undo tidying" onPress={text.undoTidy} />;
  }
  return (
    <Button
      isCompact
      variant="secondary"
      icon="creation-outline"
      label="Tidy up"
      isLoading={text.isTidying}
      onPress={text.tidyTranscript}
    />
  );
}

export function VoiceNoteFields({ recording, text }: { recording: Recording; text: VoiceNoteText }): ReactElement {
  return (
    <>
      {isTranscribed(recording) && (
        <TextField
          multiline
          label="Transcript"
          placeholder="No speech was heard"
          value={text.transcript}
          readOnly={text.isTidying}
          onChangeText={transcript => text.editText({ transcript })}
          style={styles.transcript}
        />
      )}
      {text.tidyError && <AiErrorBanner error={text.tidyError} />}
      {text.transcript.trim() !== '' && <TidyButton text={text} />}
      <TextField
        multiline
        label="Notes"
        placeholder="Anything to add?"
        value={text.notes}
        readOnly={text.isTidying}
        onChangeText={notes => text.editText({ notes })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 208, lineHeight: 23 },
});
