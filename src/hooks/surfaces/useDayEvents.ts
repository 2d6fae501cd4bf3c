import { useWorkspace } from '../../context/WorkspaceContext';
import { getSyncedCalendar } from '../../services/calendar/CalendarSync';
import { listDayEvents, type DayEvent } from '../../services/calendar/listDayEvents';
import { getWorkspaceQueryClient } from '../../services/workspace/queryClient';
import { useDeviceQuery } from '../core/useDeviceQuery';
import { useObservable } from '../core/useObservable';

/** Returns the events of `day` (`YYYY-MM-DD`), and none while they load. */
export function useDayEvents(day: string): DayEvent[] {
  const workspace = useWorkspace();
  const isSyncOn = useObservable(getSyncedCalendar(workspace), calendar => calendar !== null);
  const queryKey = ['dayEvents', day, isSyncOn];
  const isListed = (blockId: string): boolean =>
    getWorkspaceQueryClient(workspace)
      .getQueryData<DayEvent[]>(queryKey)
      ?.some(event => event.id === blockId) ?? false;

  const { data = [] } = useDeviceQuery({
    queryKey,
    read: () => listDayEvents(workspace, day),
    dependsOn: change =>
      change.entity === 'block'
        ? change.record.type === 'schedule' || isListed(change.record.id)
        : change.entity === 'page',
    keepsPreviousData: true,
  });
  return data;
}
