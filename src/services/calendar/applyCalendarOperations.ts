import { buildContentChange } from '../../domain/blocks/buildContentChange';
import type { CalendarEvent, CalendarLink, CalendarOperation } from '../../domain/calendar/calendarTypes';
import { buildEventNotes } from '../../domain/calendar/eventMarkers';
import { getScheduleKey } from '../../domain/calendar/schedules';
import { deleteRecord, type RecordChange } from '../../domain/records/recordChanges';
import { removeCalendarLinks, saveCalendarLinks } from '../../storage/surfaces/calendarRepository';
import type { Workspace } from '../workspace/Workspace';

/** The local writes that follow from one operation. */
interface OperationResult {
  change?: RecordChange;
  savedLink?: CalendarLink;
  removedLink?: CalendarLink;
}

function buildLink(blockId: string, event: Pick<CalendarEvent, 'id' | 'calendarId' | 'schedule'>): CalendarLink {
  return { blockId, eventId: event.id, calendarId: event.calendarId, syncedKey: getScheduleKey(event.schedule) };
}

async function runOperation(
  { platform: { calendar }, deviceId }: Workspace,
  operation: CalendarOperation,
  calendarId: string,
): Promise<OperationResult> {
  switch (operation.type) {
    case 'createEvent': {
      const { block } = operation;
      const id = await calendar.createEvent(calendarId, block.schedule, buildEventNotes(block, deviceId));
      return { savedLink: buildLink(block.id, { id, calendarId, schedule: block.schedule }) };
    }
    case 'updateEvent': {
      const { block, event } = operation;
      await calendar.updateEvent(event.id, block.schedule);
      return { savedLink: buildLink(block.id, { ...event, schedule: block.schedule }) };
    }
    case 'updateBlock': {
      const { block, event } = operation;
      return { change: buildContentChange(block, event.schedule), savedLink: buildLink(block.id, event) };
    }
    case 'deleteEvent':
      await calendar.deleteEvent(operation.event.id);
      return {};
    case 'deleteBlock':
      return { change: deleteRecord('block', operation.block.id) };
    case 'link':
      return { savedLink: buildLink(operation.block.id, { ...operation.event, schedule: operation.block.schedule }) };
    case 'unlink':
      return { savedLink: { ...operation.link, syncedKey: null } };
    case 'removeLink':
      return { removedLink: operation.link };
  }
}

/** New events go to `calendarId`. A failed operation does not stop the others; its error is thrown at the end. */
export async function applyCalendarOperations(
  workspace: Workspace,
  operations: readonly CalendarOperation[],
  calendarId: string,
): Promise<void> {
  if (operations.length === 0) return;
  const results: OperationResult[] = [];
  const errors: unknown[] = [];
  for (const operation of operations) {
    if (workspace.closeSignal.aborted) return;
    try {
      results.push(await runOperation(workspace, operation, calendarId));
    } catch (error) {
      errors.push(error);
    }
  }

  // Links are written last. After a crash before that, both sides agree and the next run links them again.
  const { store, database, platform } = workspace;
  await store.commitAction(
    'calendar.sync',
    results.flatMap(result => result.change ?? []),
  );
  await saveCalendarLinks(
    database,
    results.flatMap(result => result.savedLink ?? []),
    platform.getTime(),
  );
  await removeCalendarLinks(
    database,
    results.flatMap(result => result.removedLink ?? []),
  );
  if (errors.length > 0) throw errors[0];
}
