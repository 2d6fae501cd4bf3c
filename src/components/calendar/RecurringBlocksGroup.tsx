import type { ReactElement } from 'react';
import type { ScheduleBlock } from '../../domain/calendar/calendarTypes';
import { normalizeSchedule } from '../../domain/calendar/schedules';
import { formatScheduleRange } from '../../domain/editor/scheduleEdits';
import { openPage } from '../../navigation/navigator';
import { ListGroup, ListRow } from '../common';

export function RecurringBlocksGroup({ blocks }: { blocks: readonly ScheduleBlock[] }): ReactElement {
  return (
    <ListGroup
      label="Repeating events"
      footnote="A schedule block has one time, so changes to these don’t sync. Turn off Repeat in your calendar to sync one again."
    >
      {blocks.map(({ id, pageId, schedule }) => (
        <ListRow
          key={id}
          icon="repeat"
          tone="amber"
          title={normalizeSchedule(schedule).text}
          subtitle={formatScheduleRange(schedule)}
          onPress={() => openPage(pageId, id)}
        />
      ))}
    </ListGroup>
  );
}
