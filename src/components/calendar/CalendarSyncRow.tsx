import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getCalendarSync, getSyncedCalendar } from '../../services/calendar/CalendarSync';
import { ListRow, Toggle, type ListRowProps } from '../common';
import { CalendarPickerSheet } from './CalendarPickerSheet';

/** The row with the calendar sync switch. Turning it on asks for access, then for a calendar. */
export function CalendarSyncRow(rowProps: Pick<ListRowProps, 'subtitle' | 'isHighlighted' | 'onPress'>): ReactElement {
  const workspace = useWorkspace();
  const calendarSync = getCalendarSync(workspace);
  const calendar = useObservable(getSyncedCalendar(workspace), state => state);
  const needsAttention = useObservable(
    calendarSync.state,
    state => state.problem !== null || state.questions.length > 0,
  );
  const runOperation = useRunOperation();
  const [isPicking, setIsPicking] = useState(false);

  function setSyncEnabled(isOn: boolean): void {
    runOperation(async ({ platform }) => {
      if (!isOn) return calendarSync.turnOff();
      await platform.permissions.request('calendar');
      setIsPicking(true);
    });
  }

  return (
    <>
      <ListRow
        icon="calendar-sync-outline"
        tone="blue"
        title="Calendar sync"
        subtitle={needsAttention ? 'Needs your attention' : calendar?.title}
        control={<Toggle label="Calendar sync" isOn={calendar !== null} onChange={setSyncEnabled} />}
        {...rowProps}
      />
      {isPicking && <CalendarPickerSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}
