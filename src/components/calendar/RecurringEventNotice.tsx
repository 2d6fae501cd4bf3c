import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObservable } from '../../hooks/core/useObservable';
import { getCalendarSync } from '../../services/calendar/CalendarSync';
import { AppText, Icon } from '../common';

/** Renders nothing unless the event of the schedule block `blockId` is recurring. */
export function RecurringEventNotice({ blockId }: { blockId: string }): ReactElement | null {
  const isRecurring = useObservable(getCalendarSync(useWorkspace()).state, state =>
    state.recurringBlocks.some(block => block.id === blockId),
  );
  if (!isRecurring) return null;

  return (
    <View style={styles.row}>
      <Icon name="repeat" size={16} color="amber" />
      <AppText variant="caption" color="amber" style={styles.text}>
        Repeats in your calendar, so changes don’t sync.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1 },
});
