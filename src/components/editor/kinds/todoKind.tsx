import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { getBlockPlainText } from '../../../domain/blocks/blockText';
import { formatDueDay } from '../../../domain/dates/formatDates';
import { useToday } from '../../../hooks/core/useToday';
import { updateBlock } from '../../../services/editor/blockCommands';
import { Badge, Checkbox, Touchable } from '../../common';
import { openDueDateSheet } from '../sheets/DueDateSheet';
import type { BlockKind, BlockViewProps } from './BlockKind';
import { MarkerSlot } from './MarkerSlot';

function TodoCheckbox({ block }: BlockViewProps): ReactElement {
  const { session, isReadOnly } = useEditor();

  function setChecked(checked: boolean): void {
    session.workspace.platform.playHaptic('selection');
    updateBlock(session, block.id, todo => ({ ...todo, checked }));
  }

  return (
    <MarkerSlot>
      <Checkbox
        label={getBlockPlainText(block) || 'Todo'}
        isChecked={block.checked === true}
        disabled={isReadOnly}
        onChange={setChecked}
      />
    </MarkerSlot>
  );
}

function DueDateBadge({ block: { id, dueDate, checked } }: BlockViewProps): ReactElement | null {
  const editor = useEditor();
  const today = useToday();
  if (dueDate === null) return null;

  const dayName = formatDueDay(dueDate, today);
  const isOverdue = dueDate < today && !checked;
  return (
    <Touchable
      disabled={editor.isReadOnly}
      hitSlop={spacing.md}
      onPress={() => openDueDateSheet(editor, id)}
      style={styles.badge}
    >
      <Badge
        icon="calendar-outline"
        label={isOverdue ? `Overdue since ${dayName}` : `Due ${dayName}`}
        tone={isOverdue ? 'rose' : 'neutral'}
      />
    </Touchable>
  );
}

export const todoKind: BlockKind = {
  label: 'Todo',
  icon: 'checkbox-marked-outline',
  group: 'Basics',
  keywords: 'task checkbox checklist',
  Marker: TodoCheckbox,
  Footer: DueDateBadge,
};

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', paddingVertical: 2 },
});
