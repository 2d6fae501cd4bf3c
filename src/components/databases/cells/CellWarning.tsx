import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { AppText } from '../../common';

export interface CellWarningProps {
  text: string;
  reason: string;
  isEndAligned?: boolean;
}

/** Text that is kept in a cell without being its value. */
export function CellWarning({ text, reason, isEndAligned }: CellWarningProps): ReactElement {
  return (
    <View style={[styles.warning, isEndAligned && styles.endAligned]}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {text}
      </AppText>
      <AppText variant="badge" color="rose" numberOfLines={1}>
        {reason}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { flexShrink: 1, marginVertical: -spacing.xs },
  endAligned: { alignItems: 'flex-end' },
});
