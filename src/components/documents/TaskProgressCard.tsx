import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { RunningTask } from '../../hooks/documents/useDocumentTask';
import { AppText, Button, Card, ProgressBar } from '../common';

export function TaskProgressCard({
  task: { label, pageNumber, pageCount, cancel },
}: {
  task: RunningTask;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <View style={styles.status}>
        <AppText variant="secondaryStrong" isNumeric>
          {pageCount > 1 ? `${label} · ${pageNumber} of ${pageCount}` : label}
        </AppText>
        {pageCount > 1 && <ProgressBar fraction={(pageNumber - 1) / pageCount} label={label} />}
      </View>
      <Button isCompact variant="plain" label="Cancel" onPress={cancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingRight: spacing.xs },
  status: { flex: 1, gap: 6 },
});
