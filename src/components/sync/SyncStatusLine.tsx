import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useSyncSummary } from '../../hooks/sync/useSyncStatus';
import { openScreen } from '../../navigation/navigator';
import { AppText, Icon, Touchable } from '../common';

export function SyncStatusLine(): ReactElement {
  const { icon, tone, message } = useSyncSummary();
  return (
    <Touchable onPress={() => openScreen('Queue')} style={styles.line}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.message}>
        {message}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  message: { flex: 1 },
});
