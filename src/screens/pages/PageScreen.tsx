import type { ReactElement } from 'react';
import { EmptyState, QueryBoundary, Screen } from '../../components/common';
import { PageSkeleton } from '../../components/editor/page/PageSkeleton';
import { usePage } from '../../hooks/pages/usePageQueries';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { DatabaseScreen } from '../databases/DatabaseScreen';
import { EditorScreen } from '../editor/EditorScreen';

/** Loads a page and shows it as a database or in the editor. */
export function PageScreen({ route }: RouteProps<'Page'>): ReactElement {
  const { pageId, blockId, isNew, showsText } = route.params;
  const pageQuery = usePage(pageId);
  const page = pageQuery.data;

  if (!page) {
    return (
      <Screen background="surface">
        <QueryBoundary query={pageQuery} loadingState={<PageSkeleton hasHeader />}>
          {() => (
            <EmptyState
              icon="file-hidden"
              tone="neutral"
              title="This page isn’t here"
              message="It was deleted for good, or hasn’t reached this device yet."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )}
        </QueryBoundary>
      </Screen>
    );
  }
  if (page.isDatabase && !showsText && !blockId) return <DatabaseScreen page={page} />;
  return <EditorScreen page={page} blockId={blockId} isNew={isNew} />;
}
