import { buildRecord } from '../../../test/support/records';
import { createRecord, updateRecord, upsertRecord } from '../records/recordChanges';
import { BLOCK_CONTENT_FIELDS } from './actionTypes';
import { buildMutation } from './buildMutation';

const NOW_MS = Date.parse('2027-01-09T12:00:00.000Z');
const block = buildRecord('block', {
  pageId: 'page',
  order: 1,
  type: 'todo',
  content: { text: 'old' },
  contentVersion: 'version-1',
});

it('lists only the fields whose values differ', () => {
  const mutation = buildMutation(updateRecord('block', block.id, { checked: true, order: 1 }), block, NOW_MS);

  expect(mutation.changedFields).toEqual(['checked']);
});

it('returns null when no value differs', () => {
  expect(buildMutation(updateRecord('block', block.id, { content: { text: 'old' } }), block, NOW_MS)).toBeNull();
});

it('changes all the content fields of a block together', () => {
  const mutation = buildMutation(updateRecord('block', block.id, { content: { text: 'new' } }), block, NOW_MS);

  expect(new Set(mutation.changedFields)).toEqual(new Set(BLOCK_CONTENT_FIELDS));
});

it('restores a deleted block that gets new content', () => {
  const tombstone = { ...block, deletedAt: block.updatedAt };

  const mutation = buildMutation(updateRecord('block', block.id, { content: { text: 'new' } }), tombstone, NOW_MS);

  expect(mutation.record.deletedAt).toBeNull();
});

it('prefers the baseContentVersion of the change to the stored version', () => {
  const change = { ...updateRecord('block', block.id, { content: { text: 'new' } }), baseContentVersion: 'version-0' };

  expect(buildMutation(change, block, NOW_MS).baseContentVersion).toBe('version-0');
});

it('sets updatedAt 1 ms after the stored value when the clock is behind', () => {
  const mutation = buildMutation(updateRecord('block', block.id, { checked: true }), block, 0);

  expect(mutation.record.updatedAt).toBe('2027-01-01T00:00:00.001Z');
});

it('dates a default record at the epoch', () => {
  const mutation = buildMutation(upsertRecord('settings', 'id', {}), undefined, NOW_MS);

  expect(mutation.record.updatedAt).toBe('1970-01-01T00:00:00.000Z');
});

it('replaces U+0000 and unpaired surrogates but keeps surrogate pairs', () => {
  const mutation = buildMutation(createRecord('page', { title: 'a\0b\uD83Dc😀' }), undefined, NOW_MS);

  expect(mutation.record.title).toBe('a\uFFFDb\uFFFDc😀');
});

it('refuses block content over 256 KB', () => {
  const change = updateRecord('block', block.id, { content: { text: '漢'.repeat(90_000) } });

  expect(() => buildMutation(change, block, NOW_MS)).toThrow('too long');
});
