import type { EntityName, SyncedRecord } from '../records/recordTypes';

export interface Mutation {
  entity: EntityName;
  record: SyncedRecord;
  /** Absent when all fields changed. */
  changedFields?: string[];
  baseContentVersion?: string | null;
}

export interface Action {
  id: string;
  kind: string;
  createdAt: string;
  payload: { mutations: Mutation[] };
}

export interface QueuedAction extends Action {
  /** The action's position in this device's queue. Counters only increase. */
  counter: number;
  attempts: number;
  /** Set after a rejection or the last attempt. A failed action is not sent until it is retried. */
  failureMessage: string | null;
}

export interface PulledChange {
  entity: EntityName;
  record: SyncedRecord;
  isPurged?: boolean;
}

/** The block fields that change together and share one `contentVersion`. */
export const BLOCK_CONTENT_FIELDS = ['type', 'content', 'mediaId', 'deletedAt', 'contentVersion'];
