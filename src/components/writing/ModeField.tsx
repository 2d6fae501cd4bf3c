import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../domain/text/formatCount';
import { briefFieldsSchema } from '../../domain/writing/briefFields';
import { writingModes, type WritingMode } from '../../domain/writing/project';
import { AppText, GroupLabel, SegmentedControl } from '../common';

const options = briefFieldsSchema.shape.mode.options.map(value => ({ value, label: writingModes[value].label }));

export function ModeField({ mode, onChange }: { mode: WritingMode; onChange(mode: WritingMode): void }): ReactElement {
  const { description, steps } = writingModes[mode];
  return (
    <View style={styles.field}>
      <GroupLabel>Depth</GroupLabel>
      <SegmentedControl options={options} value={mode} onChange={onChange} />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {description}: {formatCount(steps.length, 'AI call')} a chapter.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  hint: { paddingHorizontal: spacing.xs },
});
