import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import type { CalendarInfo } from '../../domain/calendar/calendarTypes';
import { useDeviceQuery } from '../../hooks/core/useDeviceQuery';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getCalendarSync } from '../../services/calendar/CalendarSync';
import { hasCalendarPermission } from '../../services/calendar/readCalendarState';
import type { Workspace } from '../../services/workspace/Workspace';
import { EmptyState, ListGroup, ListRow, PermissionDeniedState, QueryBoundary, Sheet, useSheet } from '../common';

/** Returns null without the permission. */
async function listWritableCalendars(workspace: Workspace): Promise<CalendarInfo[] | null> {
  if (!(await hasCalendarPermission(workspace))) return null;
  return (await workspace.platform.calendar.listCalendars()).filter(calendar => calendar.isWritable);
}

export function CalendarPickerSheet({ selectedId, onClose }: { selectedId?: string; onClose(): void }): ReactElement {
  const sheet = useSheet(onClose);
  const runOperation = useRunOperation();
  const calendarsQuery = useDeviceQuery({
    queryKey: ['writableCalendars'],
    read: listWritableCalendars,
    dependsOn: [],
  });
  const chooseCalendar = (calendar: CalendarInfo): void =>
    sheet.close(() => runOperation(workspace => getCalendarSync(workspace).chooseCalendar(calendar)));

  return (
    <Sheet sheet={sheet} title="Choose a calendar">
      <QueryBoundary
        query={calendarsQuery}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title="No calendar to write to"
            message="Add a calendar account in this device’s settings, then come back."
            action={{ label: 'Check again', onPress: () => void calendarsQuery.refetch() }}
          />
        }
      >
        {calendars =>
          calendars ? (
            <ListGroup footnote="New schedule blocks become events in this calendar.">
              {calendars.map(calendar => (
                <ListRow
                  key={calendar.id}
                  leading={<View style={[styles.swatch, { backgroundColor: calendar.color }]} />}
                  title={calendar.title}
                  subtitle={calendar.accountName}
                  isChecked={calendar.id === selectedId}
                  onPress={() => chooseCalendar(calendar)}
                />
              ))}
            </ListGroup>
          ) : (
            <PermissionDeniedState
              permission="calendar"
              message="Sheaf needs full calendar access to keep schedule blocks and events in step."
            />
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { width: spacing.lg, height: spacing.lg, margin: spacing.sm, borderRadius: radius.round },
});
