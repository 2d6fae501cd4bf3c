import { useCallback, useEffect, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { readSchedule } from '../../../domain/blocks/blockContent';
import { createSchedule, formatScheduleRange } from '../../../domain/editor/scheduleEdits';
import { getBlockText } from '../../../domain/pages/pageText';
import { useIsJustAdded } from '../../../hooks/editor/useEditorState';
import { RecurringEventNotice } from '../../calendar/RecurringEventNotice';
import { BlockCard } from '../blocks/BlockCard';
import { ScheduleSheet } from '../sheets/ScheduleSheet';
import type { BlockKind, BlockViewProps } from './BlockKind';

function ScheduleBlock({ block }: BlockViewProps): ReactElement {
  const { isReadOnly, openSheet } = useEditor();
  const schedule = readSchedule(block.content);
  const isJustAdded = useIsJustAdded(block.id);
  const editSchedule = useCallback(
    () => openSheet(onClose => <ScheduleSheet blockId={block.id} onClose={onClose} />),
    [openSheet, block.id],
  );

  useEffect(() => {
    if (isJustAdded) editSchedule();
  }, [isJustAdded, editSchedule]);

  return (
    <>
      <BlockCard
        icon="calendar-clock-outline"
        tone="blue"
        title={getBlockText(block).trim() || 'Untitled event'}
        subtitle={schedule ? formatScheduleRange(schedule) : 'No time set'}
        onPress={isReadOnly ? undefined : editSchedule}
      />
      <RecurringEventNotice blockId={block.id} />
    </>
  );
}

export const scheduleKind: BlockKind = {
  label: 'Schedule',
  icon: 'calendar-clock-outline',
  group: 'Basics',
  keywords: 'event calendar date meeting',
  createContent: () => createSchedule(Date.now()),
  View: ScheduleBlock,
};
