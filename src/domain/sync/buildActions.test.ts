import { buildActions } from './buildActions';

function getMutationCounts(mutationCount, title) {
  const mutations = Array(mutationCount).fill({ entity: 'page', record: { id: 'id', updatedAt: '', title } });
  return buildActions('import', mutations, 0).map(action => action.payload.mutations.length);
}

it('starts a new action after 500 mutations', () => {
  expect(getMutationCounts(1001, '')).toEqual([500, 500, 1]);
});

it('starts a new action before 1 MB of UTF-8', () => {
  expect(getMutationCounts(4, '漢'.repeat(100_000))).toEqual([3, 1]);
});
