import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { usePlatform } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { RecordingKind } from '../../domain/audio/recordingDraft';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useStartRecording } from '../../hooks/audio/useRecordingSession';
import { AppText, Card, Icon, Touchable } from '../common';

/** Says where the audio will go before the user records it. */
function useTranscriberNote(): string {
  const { speechRecognizer } = usePlatform();
  const { isLoaded, sourceId, label, capabilities } = useAiSource();
  if (!isLoaded) return ' ';
  if (sourceId !== 'onDevice' && capabilities.transcription) return `Audio is sent to ${label} to be transcribed.`;
  return speechRecognizer.isAvailable()
    ? 'Transcribed on this device.'
    : 'You can record now. A transcript needs an AI provider that can transcribe.';
}

export function RecordCard({ kind }: { kind: RecordingKind }): ReactElement {
  const styles = useStyles();
  const startRecording = useStartRecording(kind);
  const transcriberNote = useTranscriberNote();

  return (
    <Card isPadded={false}>
      <Touchable onPress={startRecording} style={styles.content}>
        <View style={styles.ring}>
          <View style={styles.button}>
            <Icon name="microphone" size={34} color="onPrimary" />
          </View>
        </View>
        <View style={styles.texts}>
          <AppText variant="section" isCentered>
            Start recording
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {transcriberNote}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  ring: { padding: 10, borderRadius: radius.round, backgroundColor: colors.roseTint },
  button: { padding: 19, borderRadius: radius.round, backgroundColor: colors.rose },
  texts: { gap: 2 },
}));
