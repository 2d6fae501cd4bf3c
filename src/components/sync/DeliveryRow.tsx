import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SYNC_ATTEMPTS } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { AppText, Badge, Button, ButtonRow, ListRow, type ListRowProps } from '../common';

interface Delivery {
  attempts: number;
  failureMessage: string | null;
  /** Set while the item is being sent. */
  sentFraction?: number;
}

interface DeliveryRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  delivery: Delivery;
  /** Lets the user keep a copy of a failed item before discarding it. */
  exportAction?: { label: string; onPress(): void };
  testID: string;
  onRetry(): void;
  onDiscard(): void;
}

function DeliveryBadge({ attempts, failureMessage, sentFraction }: Delivery): ReactElement {
  if (sentFraction !== undefined) return <Badge label={`${Math.round(sentFraction * 100)}%`} />;
  if (failureMessage !== null) return <Badge label="Failed" tone="rose" />;
  if (attempts > 0) return <Badge label={`Try ${attempts + 1} of ${MAX_SYNC_ATTEMPTS}`} tone="amber" />;
  return <Badge label="Waiting" tone="neutral" />;
}

/** An action or a file on the queue screen. */
export function DeliveryRow(props: DeliveryRowProps): ReactElement {
  const { delivery, exportAction, testID, onRetry, onDiscard, ...rowProps } = props;
  const hasFailed = delivery.failureMessage !== null;
  return (
    <View testID={testID}>
      <ListRow
        {...rowProps}
        {...(hasFailed && { icon: 'alert-circle-outline', tone: 'rose' })}
        trailing={<DeliveryBadge {...delivery} />}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <AppText variant="caption" color="rose">
            {delivery.failureMessage}
          </AppText>
          <ButtonRow>
            <Button isCompact variant="secondary" label="Retry" onPress={onRetry} />
            {exportAction && <Button isCompact variant="secondary" {...exportAction} />}
            <Button isCompact variant="destructive" label="Discard" onPress={onDiscard} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
});
