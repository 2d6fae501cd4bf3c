import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { ListRow, ProgressBar } from '../common';

interface ProgressRowProps {
  title: string;
  subtitle?: string;
  fraction: number;
}

export function ProgressRow({ title, subtitle, fraction }: ProgressRowProps): ReactElement {
  return (
    <View>
      <ListRow
        icon="progress-clock"
        tone="blue"
        title={title}
        subtitle={subtitle}
        value={`${Math.floor(fraction * 100)}%`}
      />
      <View style={styles.bar}>
        <ProgressBar label={title} fraction={fraction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
