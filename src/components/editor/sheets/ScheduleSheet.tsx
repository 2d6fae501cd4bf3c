import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { readSchedule, type Schedule } from '../../../domain/blocks/blockContent';
import { mergeContent } from '../../../domain/editor/contentEdits';
import { createSchedule, setAllDay, setEndTime, setStartTime } from '../../../domain/editor/scheduleEdits';
import { getBlockText } from '../../../domain/pages/pageText';
import { useBlock } from '../../../hooks/editor/useEditorState';
import { AppText, Button, DateControl, ListGroup, ListRow, Sheet, TextField, Toggle, useSheet } from '../../common';

interface TimeRowProps {
  label: 'Start' | 'End';
  time: string;
  isAllDay: boolean;
  onChange(time: Date): void;
}

const MAX_TITLE_LENGTH = 500;

function TimeRow({ label, time, isAllDay, onChange }: TimeRowProps): ReactElement {
  const value = dayjs(time).toDate();
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        <DateControl mode="date" accessibilityLabel={`${label} date`} value={value} onChange={onChange} />
        {!isAllDay && (
          <DateControl mode="time" accessibilityLabel={`${label} time`} value={value} onChange={onChange} />
        )}
      </View>
    </View>
  );
}

/** Every change is saved as it is made, so closing the sheet loses nothing. */
export function ScheduleSheet({ blockId, onClose }: { blockId: string; onClose(): void }): ReactElement | null {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const block = useBlock(blockId);
  if (!block) return null;
  const schedule = readSchedule(block.content) ?? { ...createSchedule(Date.now()), text: getBlockText(block) };
  const { text, start, end, isAllDay } = schedule;
  const saveSchedule = (content: Schedule): void => session.applyTyping(mergeContent(block, content));

  return (
    <Sheet sheet={sheet} title="Schedule" footer={<Button label="Done" onPress={sheet.close} />}>
      <TextField
        label="Event title"
        autoFocus={text === ''}
        returnKeyType="done"
        maxLength={MAX_TITLE_LENGTH}
        value={text}
        onChangeText={title => saveSchedule({ ...schedule, text: title })}
      />
      <ListGroup dividerInset={spacing.lg}>
        <ListRow
          title="All day"
          control={
            <Toggle label="All day" isOn={isAllDay} onChange={isOn => saveSchedule(setAllDay(schedule, isOn))} />
          }
        />
        <TimeRow
          label="Start"
          time={start}
          isAllDay={isAllDay}
          onChange={time => saveSchedule(setStartTime(schedule, time))}
        />
        <TimeRow
          label="End"
          time={end}
          isAllDay={isAllDay}
          onChange={time => saveSchedule(setEndTime(schedule, time))}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: 14,
  },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', gap: spacing.xs },
});
