import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { formatDueDay } from '../../domain/dates/formatDates';
import { formatPlaybackTime } from '../../domain/media/playback';
import type { ActionItemChoice } from '../../hooks/audio/useActionItems';
import { AppText, Badge, Checkbox, Icon, Touchable } from '../common';

interface ActionItemRowProps {
  choice: ActionItemChoice;
  today: string;
  onToggle(): void;
  onSeek(positionSec: number): void;
}

export function ActionItemRow({ choice, today, onToggle, onSeek }: ActionItemRowProps): ReactElement {
  const { task, owner, dueDate, startSec, isAdded, isSelected } = choice;
  const details = [isAdded && 'Added', owner, dueDate && `Due ${formatDueDay(dueDate, today)}`].filter(Boolean);

  return (
    <View style={styles.row}>
      {isAdded ? (
        <View style={styles.target}>
          <Icon name="check-circle" size={22} color="green" />
        </View>
      ) : (
        <Checkbox label={task} isChecked={isSelected} onChange={onToggle} />
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{task}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {startSec !== null && (
        <Touchable
          aria-label={`Play from ${formatPlaybackTime(startSec)}`}
          onPress={() => onSeek(startSec)}
          style={styles.target}
        >
          <Badge label={formatPlaybackTime(startSec)} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, paddingRight: 14 },
  texts: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
