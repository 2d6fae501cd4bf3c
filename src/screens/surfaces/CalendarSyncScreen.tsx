import { useState, type ReactElement } from 'react';
import { CalendarPickerSheet } from '../../components/calendar/CalendarPickerSheet';
import { CalendarQuestionSheet } from '../../components/calendar/CalendarQuestionSheet';
import { CalendarSyncRow } from '../../components/calendar/CalendarSyncRow';
import { RecurringBlocksGroup } from '../../components/calendar/RecurringBlocksGroup';
import { Badge, Banner, ListGroup, ListRow, Screen } from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatCount } from '../../domain/text/formatCount';
import { useObservable } from '../../hooks/core/useObservable';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { getCalendarSync, getSyncedCalendar } from '../../services/calendar/CalendarSync';

export function CalendarSyncScreen(): ReactElement {
  const workspace = useWorkspace();
  const calendarSync = getCalendarSync(workspace);
  const calendar = useObservable(getSyncedCalendar(workspace), state => state);
  const { problem, questions, recurringBlocks, linkedCount, unlinkedCount } = useObservable(
    calendarSync.state,
    state => state,
  );
  const runOperation = useRunOperation();
  const [openSheet, setOpenSheet] = useState<'picker' | 'questions' | null>(null);

  const problemBanners = {
    permissionDenied: {
      message: 'Calendar access is off, so syncing is paused. Nothing was deleted.',
      action: {
        label: 'Open settings',
        onPress: () => runOperation(({ platform }) => platform.permissions.openSettings()),
      },
    },
    calendarMissing: {
      message: `Sheaf can no longer add events to “${calendar?.title}”.`,
      action: { label: 'Change', onPress: () => setOpenSheet('picker') },
    },
    failed: {
      message: 'The last sync didn’t finish. Your blocks and events are safe.',
      action: { label: 'Try again', onPress: () => runOperation(calendarSync.reconcile) },
    },
  };

  return (
    <Screen title="Calendar">
      {problem && <Banner {...problemBanners[problem]} />}
      <ListGroup>
        <CalendarSyncRow subtitle={calendar && !problem ? `${formatCount(linkedCount, 'event')} linked` : undefined} />
        {calendar && (
          <ListRow
            icon="calendar-plus-outline"
            title="Add events to"
            value={calendar.title}
            onPress={() => setOpenSheet('picker')}
          />
        )}
        {questions.length > 0 && (
          <ListRow
            icon="help-circle-outline"
            tone="amber"
            title="Review changes"
            trailing={<Badge label={`${questions.length} waiting`} tone="amber" />}
            onPress={() => setOpenSheet('questions')}
          />
        )}
        {unlinkedCount > 0 && (
          <ListRow
            icon="link-variant"
            tone="teal"
            title={`Sync ${formatCount(unlinkedCount, 'unlinked block')} again`}
            hasChevron={false}
            onPress={() => runOperation(() => calendarSync.relinkBlocks())}
          />
        )}
      </ListGroup>
      {recurringBlocks.length > 0 && <RecurringBlocksGroup blocks={recurringBlocks} />}
      <ListGroup label="How it works">
        <ListRow
          icon="calendar-clock-outline"
          tone="violet"
          title="Schedule blocks become events"
          subtitle="Type /schedule on any page to add one."
        />
        <ListRow
          icon="swap-horizontal"
          tone="green"
          title="Changes go both ways"
          subtitle="Calendar edits arrive when you open Sheaf."
        />
        <ListRow
          icon="shield-check-outline"
          tone="teal"
          title="Sheaf asks before deleting"
          subtitle="Turning sync off leaves your events in place."
        />
      </ListGroup>
      {openSheet === 'picker' && <CalendarPickerSheet selectedId={calendar?.id} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'questions' && <CalendarQuestionSheet questions={questions} onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
