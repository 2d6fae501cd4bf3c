import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { coalesceRuns } from '../../domain/async/coalesceRuns';
import { buildInboundEvent, type InboundEvent, type InboundPayload } from '../../domain/surfaces/inboundEvents';
import {
  appendInboundEvent,
  isEventApplied,
  listInboundEvents,
  markEventApplied,
  removeInboundEvent,
} from '../../storage/surfaces/inboundQueue';
import { scheduleRefreshes } from '../workspace/scheduleRefreshes';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { applyInboundEvent } from './applyInboundEvent';

interface InboundState {
  /** Events made while nobody was signed in. They wait until the user claims or discards them. */
  unclaimedEvents: InboundEvent[];
  /** The events that the last drain could not apply. They stay in the queue. */
  failedCount: number;
}

/** Applies the inbound events of one account. Events of other accounts stay in the queue. */
class InboundProcessor {
  readonly state = createStore<InboundState>(() => ({ unclaimedEvents: [], failedCount: 0 }));
  private readonly mutex = new Mutex();
  readonly drainQueue = coalesceRuns(() => this.applyOwnEvents(), this.mutex);

  constructor(private readonly workspace: Workspace) {}

  start(): void {
    const { platform, sync, onClose } = this.workspace;
    const requestDrain = scheduleRefreshes(this.workspace, {
      operation: 'Drain inbound queue',
      refresh: this.drainQueue,
    });
    onClose(platform.inboundDirectory.subscribe(requestDrain));
    onClose(platform.network.subscribe(({ isConnected }) => isConnected && requestDrain()));
    onClose(sync.status.subscribe(({ hasPulled }, previous) => hasPulled && !previous.hasPulled && requestDrain()));
  }

  /** Resolves once the event is durable, which is before it is applied. */
  async enqueuePayload(payload: InboundPayload): Promise<void> {
    const { platform, storageKey } = this.workspace;
    await appendInboundEvent(platform, buildInboundEvent(payload, storageKey, platform.getTime()));
    this.workspace.runInBackground('Drain inbound queue', this.drainQueue);
  }

  claimEvents(events: readonly InboundEvent[]): Promise<void> {
    const { platform, storageKey } = this.workspace;
    return this.mutex.runExclusive(async () => {
      for (const event of events) await appendInboundEvent(platform, { ...event, storageKey });
      await this.applyOwnEvents();
    });
  }

  discardEvents(events: readonly InboundEvent[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { id } of events) await removeInboundEvent(this.workspace.platform, id);
      await this.applyOwnEvents();
    });
  }

  private async applyOwnEvents(): Promise<void> {
    const { platform, storageKey, closeSignal } = this.workspace;
    const events = await listInboundEvents(platform);
    let failedCount = 0;
    for (const event of events.filter(candidate => candidate.storageKey === storageKey)) {
      try {
        await this.applyEventOnce(event);
      } catch (error) {
        if (closeSignal.aborted) return;
        platform.logError(`Apply inbound event ${event.id}`, error);
        failedCount += 1;
      }
    }
    this.state.setState({ failedCount, unclaimedEvents: events.filter(event => event.storageKey === undefined) });
  }

  private async applyEventOnce(event: InboundEvent): Promise<void> {
    const { database, platform } = this.workspace;
    if (!(await isEventApplied(database, event.id))) {
      if (!(await applyInboundEvent(this.workspace, event))) return;
      await markEventApplied(database, event.id);
    }
    await removeInboundEvent(platform, event.id);
  }
}

export const getInboundProcessor = defineWorkspaceService(workspace => new InboundProcessor(workspace));
