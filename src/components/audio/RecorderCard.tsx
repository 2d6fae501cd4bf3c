import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { MAX_RECORDING_DURATION_SEC } from '../../domain/audio/recordingDraft';
import { useRecordingClock, useRecordingSession } from '../../hooks/audio/useRecordingSession';
import { useObservable } from '../../hooks/core/useObservable';
import { statusLabels } from '../../services/audio/recordingStatus';
import { AppText, Badge, Card } from '../common';
import { LevelMeter } from './LevelMeter';

const LIMIT_WARNING_SEC = MAX_RECORDING_DURATION_SEC - 10 * 60;

export function RecorderCard(): ReactElement {
  const { session, status } = useRecordingSession();
  const clockText = useRecordingClock();
  const isNearLimit = useObservable(session.levels.state, state => state.durationSec >= LIMIT_WARNING_SEC);
  const isRecording = status === 'recording';

  return (
    <Card style={styles.card}>
      <Badge
        label={statusLabels[status]}
        tone={isRecording ? 'rose' : 'amber'}
        icon={isRecording ? 'record' : 'pause'}
      />
      <AppText role="timer" variant="sheetTitle" isNumeric maxFontSizeMultiplier={1.2} style={styles.clock}>
        {clockText}
      </AppText>
      <LevelMeter />
      <AppText variant="caption" color={isNearLimit ? 'amber' : 'textSecondary'} isCentered>
        {isNearLimit ? 'Recording stops and saves at 2 hours.' : 'You can leave this screen or lock this device.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  clock: { fontSize: 52, lineHeight: 60, letterSpacing: -1 },
});
