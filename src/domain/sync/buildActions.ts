import { MAX_ACTION_BYTES, MAX_ACTION_MUTATIONS } from '../../constants/limits';
import { UserFacingError } from '../errors';
import { createId } from '../records/recordIds';
import { getByteLength } from '../text/getByteLength';
import type { Action, Mutation } from './actionTypes';

/** Splits `mutations`, in order, into as few actions as the server's limits allow. */
export function buildActions(kind: string, mutations: readonly Mutation[], nowMs: number): Action[] {
  const createdAt = new Date(nowMs).toISOString();
  const actions: Action[] = [];
  let group: Mutation[] = [];
  let groupBytes = 0;

  for (const mutation of mutations) {
    const mutationBytes = getByteLength(JSON.stringify(mutation));
    if (mutationBytes > MAX_ACTION_BYTES)
      throw new UserFacingError('This item is larger than 1 MB, so it can’t be saved.');

    if (
      actions.length === 0 ||
      group.length === MAX_ACTION_MUTATIONS ||
      groupBytes + mutationBytes > MAX_ACTION_BYTES
    ) {
      group = [];
      groupBytes = 0;
      actions.push({ id: createId(), kind, createdAt, payload: { mutations: group } });
    }
    group.push(mutation);
    groupBytes += mutationBytes;
  }
  return actions;
}
