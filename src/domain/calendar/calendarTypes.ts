import type { Schedule } from '../blocks/blockContent';
import type { Block } from '../records/recordTypes';

export interface CalendarInfo {
  id: string;
  title: string;
  accountName: string;
  color: string;
  isWritable: boolean;
}

/** `id` and `calendarId` are valid only on this device. */
export interface CalendarEvent {
  id: string;
  calendarId: string;
  schedule: Schedule;
  notes: string;
  isRecurring: boolean;
}

export interface ScheduleBlock extends Block {
  schedule: Schedule;
}

export interface CalendarLink {
  blockId: string;
  eventId: string;
  calendarId: string;
  /** The `getScheduleKey` value on which both sides last agreed. Null after the user unlinked them. */
  syncedKey: string | null;
}

/** A difference that only the user can settle. */
export type CalendarQuestion =
  | { type: 'conflict'; block: ScheduleBlock; event: CalendarEvent }
  | { type: 'eventDeleted'; block: ScheduleBlock; link: CalendarLink }
  | { type: 'blockDeleted'; event: CalendarEvent; link: CalendarLink };

export type CalendarAnswer = 'keepBlock' | 'keepEvent' | 'deleteBoth';

export type CalendarOperation =
  | { type: 'createEvent' | 'deleteBlock'; block: ScheduleBlock }
  | { type: 'updateEvent' | 'updateBlock' | 'link'; block: ScheduleBlock; event: CalendarEvent }
  | { type: 'deleteEvent'; event: CalendarEvent }
  | { type: 'unlink' | 'removeLink'; link: CalendarLink };
