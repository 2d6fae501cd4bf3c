import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useEditor, type Editor } from '../../../context/EditorContext';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { useBlock } from '../../../hooks/editor/useEditorState';
import { updateBlock } from '../../../services/editor/blockCommands';
import { Button, ButtonRow, Chip, ChipRow, DateControl, ListGroup, ListRow, Sheet, useSheet } from '../../common';

const dayOffsetsByLabel = { Today: 0, Tomorrow: 1, 'In a week': 7 };

function DueDateSheet({ blockId, onClose }: { blockId: string; onClose(): void }): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const savedDay = useBlock(blockId)?.dueDate;
  const [day, setDay] = useState(savedDay ?? formatCalendarDay(Date.now()));

  function saveDueDate(dueDate: string | null): void {
    updateBlock(session, blockId, block => ({ ...block, dueDate }));
    sheet.close();
  }

  const footer = (
    <ButtonRow>
      {savedDay ? <Button label="Remove" variant="destructive" onPress={() => saveDueDate(null)} /> : null}
      <Button label="Set date" onPress={() => saveDueDate(day)} />
    </ButtonRow>
  );
  return (
    <Sheet sheet={sheet} title="Due date" footer={footer}>
      <ChipRow wraps>
        {Object.entries(dayOffsetsByLabel).map(([label, dayOffset]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => saveDueDate(formatCalendarDay(dayjs().add(dayOffset, 'day')))}
          />
        ))}
      </ChipRow>
      <ListGroup footnote="From this day on, the todo shows under Today on Home.">
        <ListRow
          title="Date"
          control={
            <DateControl
              mode="date"
              accessibilityLabel="Due date"
              value={dayjs(day).toDate()}
              onChange={date => setDay(formatCalendarDay(date))}
            />
          }
        />
      </ListGroup>
    </Sheet>
  );
}

export function openDueDateSheet({ openSheet }: Editor, blockId: string): void {
  openSheet(onClose => <DueDateSheet blockId={blockId} onClose={onClose} />);
}
