import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSyncStatus, useSyncSummary } from '../../hooks/sync/useSyncStatus';
import { openScreen } from '../../navigation/navigator';
import { AppText, Banner, ProgressBar } from '../common';

/** Shows the offline or failure banner, the progress of a long transfer, or nothing. */
export function SyncBanner(): ReactElement | null {
  const { progress } = useSyncStatus();
  const { icon, tone, message, isProblem } = useSyncSummary();

  if (isProblem)
    return (
      <Banner
        icon={icon}
        tone={tone}
        message={message}
        action={{ label: 'View', onPress: () => openScreen('Queue') }}
      />
    );
  if (progress === null) return null;
  return (
    <View style={styles.progress}>
      <AppText variant="label" color="textSecondary" isNumeric>
        {message}
      </AppText>
      <ProgressBar fraction={progress} label="Sync progress" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
