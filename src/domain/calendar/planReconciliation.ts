import type {
  CalendarAnswer,
  CalendarEvent,
  CalendarLink,
  CalendarOperation,
  CalendarQuestion,
  ScheduleBlock,
} from './calendarTypes';
import { readEventMarker } from './eventMarkers';
import { getScheduleKey } from './schedules';

export interface ReconciliationInput {
  deviceId: string;
  /** The schedule blocks outside the trash. */
  blocks: readonly ScheduleBlock[];
  /** The linked blocks that are known to be deleted, trashed or converted to another kind. */
  deletedBlockIds: ReadonlySet<string>;
  links: readonly CalendarLink[];
  events: readonly CalendarEvent[];
  /** An event counts as deleted only when its calendar is one of these. */
  readableCalendarIds: ReadonlySet<string>;
}

export interface ReconciliationPlan {
  operations: CalendarOperation[];
  questions: CalendarQuestion[];
  /** A block has one time, so it exchanges no changes with an event that the user made recurring. */
  recurringBlocks: ScheduleBlock[];
}

/** Compares both sides with the state on which they last agreed. */
function planPair(
  plan: ReconciliationPlan,
  block: ScheduleBlock,
  event: CalendarEvent,
  link: CalendarLink | undefined,
): void {
  const blockKey = getScheduleKey(block.schedule);
  const eventKey = getScheduleKey(event.schedule);
  const isLinked = link?.eventId === event.id && link.calendarId === event.calendarId;

  if (event.isRecurring) {
    plan.recurringBlocks.push(block);
    if (!isLinked) plan.operations.push({ type: 'link', block, event });
  } else if (blockKey === eventKey) {
    if (!isLinked || link.syncedKey !== blockKey) plan.operations.push({ type: 'link', block, event });
  } else if (eventKey === link?.syncedKey) {
    plan.operations.push({ type: 'updateEvent', block, event });
  } else if (blockKey === link?.syncedKey) {
    plan.operations.push({ type: 'updateBlock', block, event });
  } else {
    plan.questions.push({ type: 'conflict', block, event });
  }
}

/**
 * Two devices can each create an event before their calendars sync. Both then keep the copy of the lower device id.
 * Returns that copy when `event` is this device's own and identical to it.
 */
function findPreferredCopy(
  event: CalendarEvent,
  markedEvents: readonly CalendarEvent[],
  deviceId: string,
): CalendarEvent | undefined {
  const getCreatorId = ({ notes }: CalendarEvent): string => readEventMarker(notes)?.deviceId ?? '';
  if (markedEvents.length < 2 || getCreatorId(event) !== deviceId || event.isRecurring) return undefined;
  const eventKey = getScheduleKey(event.schedule);
  return markedEvents.find(copy => getCreatorId(copy) < deviceId && getScheduleKey(copy.schedule) === eventKey);
}

function groupEventsByBlockId(events: readonly CalendarEvent[]): Map<string, CalendarEvent[]> {
  const groups = new Map<string, CalendarEvent[]>();
  for (const event of events) {
    const blockId = readEventMarker(event.notes)?.blockId;
    if (blockId) groups.set(blockId, [...(groups.get(blockId) ?? []), event]);
  }
  return groups;
}

/** Returns what makes the blocks and the events agree, in time linear in their number. */
export function planReconciliation(input: ReconciliationInput): ReconciliationPlan {
  const { deviceId, blocks, deletedBlockIds, links, events, readableCalendarIds } = input;
  const plan: ReconciliationPlan = { operations: [], questions: [], recurringBlocks: [] };
  const linksByBlockId = new Map(links.map(link => [link.blockId, link]));
  const eventsById = new Map(events.map(event => [event.id, event]));
  const eventsByBlockId = groupEventsByBlockId(events);
  const findEvent = (blockId: string, link: CalendarLink | undefined): CalendarEvent | undefined =>
    (link && eventsById.get(link.eventId)) ?? eventsByBlockId.get(blockId)?.[0];

  for (const block of blocks) {
    const link = linksByBlockId.get(block.id);
    if (link?.syncedKey === null) continue;
    const event = findEvent(block.id, link);
    if (event) {
      const preferredCopy = findPreferredCopy(event, eventsByBlockId.get(block.id) ?? [], deviceId);
      if (preferredCopy) plan.operations.push({ type: 'deleteEvent', event });
      planPair(plan, block, preferredCopy ?? event, link);
    } else if (!link) {
      plan.operations.push({ type: 'createEvent', block });
    } else if (readableCalendarIds.has(link.calendarId)) {
      plan.questions.push({ type: 'eventDeleted', block, link });
    }
  }

  for (const link of links) {
    if (link.syncedKey === null || !deletedBlockIds.has(link.blockId)) continue;
    const event = findEvent(link.blockId, link);
    if (event) plan.questions.push({ type: 'blockDeleted', event, link });
    else if (readableCalendarIds.has(link.calendarId)) plan.operations.push({ type: 'removeLink', link });
  }
  return plan;
}

/** In a conflict, the kept side overwrites the other. After a deletion, keeping the remaining side unlinks it. */
export function planAnswer(question: CalendarQuestion, answer: CalendarAnswer): CalendarOperation {
  if (question.type === 'conflict')
    return { ...question, type: answer === 'keepBlock' ? 'updateEvent' : 'updateBlock' };
  if (answer !== 'deleteBoth') return { type: 'unlink', link: question.link };
  return question.type === 'eventDeleted'
    ? { type: 'deleteBlock', block: question.block }
    : { type: 'deleteEvent', event: question.event };
}

/** Returns equal strings for questions that show the user the same choice. */
export function getQuestionKey(question: CalendarQuestion): string {
  return JSON.stringify([
    question.type === 'conflict' ? question.block.id : question.link.blockId,
    'block' in question && getScheduleKey(question.block.schedule),
    'event' in question && getScheduleKey(question.event.schedule),
  ]);
}
