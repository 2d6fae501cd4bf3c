import { Mutex } from 'async-mutex';
import { partition } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import type {
  CalendarAnswer,
  CalendarLink,
  CalendarQuestion,
  ScheduleBlock,
} from '../../domain/calendar/calendarTypes';
import { getQuestionKey, planAnswer, planReconciliation } from '../../domain/calendar/planReconciliation';
import type { EntityRecord } from '../../domain/records/recordTypes';
import { listCalendarLinks, removeCalendarLinks } from '../../storage/surfaces/calendarRepository';
import { defineStoredState } from '../workspace/defineStoredState';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { applyCalendarOperations } from './applyCalendarOperations';
import { readCalendarState } from './readCalendarState';

export interface CalendarSyncState {
  problem: 'permissionDenied' | 'calendarMissing' | 'failed' | null;
  questions: CalendarQuestion[];
  recurringBlocks: ScheduleBlock[];
  linkedCount: number;
  unlinkedCount: number;
}

const INITIAL_STATE: CalendarSyncState = {
  problem: null,
  questions: [],
  recurringBlocks: [],
  linkedCount: 0,
  unlinkedCount: 0,
};
const EDIT_DEBOUNCE_MS = 1000;
/** A block reaches this device sooner than the event that another device made for it. */
const REMOTE_EVENT_GRACE_MS = 10 * 60_000;

/** The calendar that new events go to. Null while sync is off. */
export const getSyncedCalendar = defineStoredState({
  key: 'syncedCalendar',
  schema: z.object({ id: z.string(), title: z.string(), chosenAtMs: z.number() }).nullable(),
  defaultValue: null,
});

function isScheduleChange(change: EntityRecord): boolean {
  return change.entity === 'block' && change.record.type === 'schedule';
}

/** Keeps schedule blocks and the device's calendar events in agreement. */
class CalendarSync {
  readonly state = createStore<CalendarSyncState>(() => INITIAL_STATE);
  private readonly mutex = new Mutex();
  private readonly locallyEditedBlockIds = new Set<string>();
  private linkedBlockIds = new Set<string>();
  readonly reconcile = coalesceRuns(() => this.runReconciliation(), this.mutex);

  constructor(private readonly workspace: Workspace) {
    const unsubscribe = workspace.store.subscribe(({ origin, records }) => {
      if (origin !== 'local') return;
      for (const { record } of records.filter(isScheduleChange)) this.locallyEditedBlockIds.add(record.id);
    });
    workspace.onClose(unsubscribe);
  }

  start(): void {
    scheduleRefreshes(this.workspace, {
      operation: 'Reconcile calendar',
      refresh: this.reconcile,
      isAffectedBy: change =>
        change.entity === 'page' || isScheduleChange(change) || this.linkedBlockIds.has(change.record.id),
      debounceMs: EDIT_DEBOUNCE_MS,
    });
  }

  /** Existing events stay in their calendar. Blocks whose calendar has left the device get a new event. */
  async chooseCalendar({ id, title }: { id: string; title: string }): Promise<void> {
    const { platform, store } = this.workspace;
    const calendarIds = (await platform.calendar.listCalendars()).map(calendar => calendar.id);
    await getSyncedCalendar(this.workspace).update(() => ({ id, title, chosenAtMs: store.getTime() }));
    await this.removeLinks(link => link.syncedKey !== null && !calendarIds.includes(link.calendarId));
  }

  /** Events and links stay, so that turning sync on again continues from them. */
  async turnOff(): Promise<void> {
    await getSyncedCalendar(this.workspace).update(() => null);
    await this.reconcile();
  }

  relinkBlocks(): Promise<void> {
    return this.removeLinks(link => link.syncedKey === null);
  }

  /** A question whose block or event has changed since it was asked is not answered. */
  answerQuestions(questions: readonly CalendarQuestion[], answer: CalendarAnswer): Promise<void> {
    const answeredKeys = new Set(questions.map(getQuestionKey));
    return this.mutex.runExclusive(async () => {
      const calendar = await getSyncedCalendar(this.workspace).read();
      const input = await readCalendarState(this.workspace);
      if (calendar && input) {
        const operations = planReconciliation(input)
          .questions.filter(question => answeredKeys.has(getQuestionKey(question)))
          .map(question => planAnswer(question, answer));
        await applyCalendarOperations(this.workspace, operations, calendar.id);
      }
      await this.runReconciliation();
    });
  }

  private removeLinks(shouldRemove: (link: CalendarLink) => boolean): Promise<void> {
    const { database } = this.workspace;
    return this.mutex.runExclusive(async () => {
      await removeCalendarLinks(database, (await listCalendarLinks(database)).filter(shouldRemove));
      await this.runReconciliation();
    });
  }

  private async runReconciliation(): Promise<void> {
    try {
      await this.applyPlan();
    } catch (error) {
      this.state.setState({ problem: 'failed' });
      throw error;
    }
  }

  private async applyPlan(): Promise<void> {
    const calendar = await getSyncedCalendar(this.workspace).read();
    if (!calendar) return this.state.setState(INITIAL_STATE);
    const input = await readCalendarState(this.workspace);
    if (!input) return this.state.setState({ problem: 'permissionDenied', questions: [] });

    const { operations, questions, recurringBlocks } = planReconciliation(input);
    this.state.setState({ questions, recurringBlocks });
    const isWritable = input.calendars.some(candidate => candidate.id === calendar.id && candidate.isWritable);
    const dueOperations = operations.filter(
      operation =>
        operation.type !== 'createEvent' || (isWritable && this.canCreateEvent(operation.block, calendar.chosenAtMs)),
    );
    await applyCalendarOperations(this.workspace, dueOperations, calendar.id);

    const blockIds = new Set(input.blocks.map(block => block.id));
    const links = (await listCalendarLinks(this.workspace.database)).filter(link => blockIds.has(link.blockId));
    const [activeLinks, inactiveLinks] = partition(links, link => link.syncedKey !== null);
    this.linkedBlockIds = new Set(activeLinks.map(link => link.blockId));
    this.state.setState({
      problem: isWritable ? null : 'calendarMissing',
      linkedCount: activeLinks.length,
      unlinkedCount: inactiveLinks.length,
    });
  }

  private canCreateEvent({ id, updatedAt }: ScheduleBlock, chosenAtMs: number): boolean {
    const settledAtMs = Math.max(chosenAtMs, this.workspace.store.getTime() - REMOTE_EVENT_GRACE_MS);
    return this.locallyEditedBlockIds.has(id) || Date.parse(updatedAt) <= settledAtMs;
  }
}

export const getCalendarSync = defineWorkspaceService(workspace => new CalendarSync(workspace));
