import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface CancellableProgressProps {
  label: string;
  /** From 0 to 1, or null for no bar. */
  fraction: number | null;
  onCancel(): void;
}

export function CancellableProgress({ label, fraction, onCancel }: CancellableProgressProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <View style={styles.status}>
        <AppText variant="secondaryStrong" isNumeric>
          {label}
        </AppText>
        {fraction !== null && <ProgressBar fraction={fraction} label={label} />}
      </View>
      <Button isCompact variant="plain" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.xs },
  status: { flex: 1, gap: 6 },
});
