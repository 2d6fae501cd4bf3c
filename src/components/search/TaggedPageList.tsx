import type { ReactElement } from 'react';
import { useTaggedPageRows } from '../../hooks/search/useIndexQueries';
import { EmptyState, QueryBoundary } from '../common';
import { PageTree } from '../pages/PageTree';

export function TaggedPageList({ tag, onClear }: { tag: string; onClear(): void }): ReactElement {
  const rowsQuery = useTaggedPageRows(tag);
  const emptyState = (
    <EmptyState
      icon="tag-outline"
      title="No pages with this tag"
      message={`Type #${tag} on a page and it shows up here.`}
      action={{ label: 'Show all pages', onPress: onClear }}
    />
  );
  return (
    <QueryBoundary query={rowsQuery} emptyState={emptyState}>
      {rows => <PageTree rows={rows} isFiltered />}
    </QueryBoundary>
  );
}
