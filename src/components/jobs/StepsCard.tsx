import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { sizes, spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { AppText, Card, Divider, Icon, Touchable } from '../common';

export type StepStatus = 'pending' | 'running' | 'paused' | 'done' | 'failed';

export interface StepItem {
  key: string;
  label: string;
  detail?: string;
  status: StepStatus;
}

interface StepsCardProps {
  title: string;
  steps: readonly StepItem[];
  isInitiallyExpanded?: boolean;
}

const statusIcons: Record<Exclude<StepStatus, 'running'>, { name: IconName; color: ColorName }> = {
  pending: { name: 'circle-outline', color: 'textSecondary' },
  paused: { name: 'pause-circle-outline', color: 'primary' },
  done: { name: 'check-circle', color: 'green' },
  failed: { name: 'alert-circle', color: 'rose' },
};

export function StepStatusIcon({ status }: { status: StepStatus }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={status}>
      {status === 'running' ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon {...statusIcons[status]} size={20} />
      )}
    </View>
  );
}

/** A collapsible list of an agent's plan or steps. */
export function StepsCard({ title, steps, isInitiallyExpanded = true }: StepsCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const doneCount = steps.filter(({ status }) => status === 'done').length;
  return (
    <Card isPadded={false}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <AppText variant="rowTitle" style={styles.fill}>
          {title}
        </AppText>
        {doneCount > 0 && (
          <AppText variant="caption" color="textSecondary" isNumeric>
            {doneCount} done
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && (
        <>
          <Divider inset={0} />
          <View style={styles.steps}>
            {steps.map(({ key, label, detail, status }) => (
              <View key={key} style={styles.step}>
                <StepStatusIcon status={status} />
                <View style={styles.fill}>
                  <AppText variant="secondary" color={status === 'pending' ? 'textSecondary' : 'text'}>
                    {label}
                  </AppText>
                  {detail ? (
                    <AppText variant="caption" color="textSecondary">
                      {detail}
                    </AppText>
                  ) : null}
                </View>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  steps: { gap: spacing.md, padding: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
});
