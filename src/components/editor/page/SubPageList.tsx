import { useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { getPageTitle } from '../../../domain/pages/pageText';
import { useSubPages } from '../../../hooks/editor/useEditorQueries';
import { useCreatePage } from '../../../hooks/pages/useCreatePage';
import { openPage } from '../../../navigation/navigator';
import { ListGroup, ListRow, ShowMoreButton } from '../../common';
import { PageIconTile } from '../../pages/PageIconTile';

const PAGE_BATCH_SIZE = 20;

export function SubPageList({ pageId }: { pageId: string }): ReactElement | null {
  const { isReadOnly } = useEditor();
  const createPage = useCreatePage();
  const [limit, setLimit] = useState(PAGE_BATCH_SIZE);
  const { data: pages = [] } = useSubPages(pageId, limit + 1);
  if (pages.length === 0) return null;

  return (
    <ListGroup label="Sub-pages">
      {pages.slice(0, limit).map(page => (
        <ListRow
          key={page.id}
          leading={<PageIconTile page={page} />}
          title={getPageTitle(page)}
          onPress={() => openPage(page.id)}
        />
      ))}
      {pages.length > limit && <ShowMoreButton onPress={() => setLimit(limit + PAGE_BATCH_SIZE)} />}
      {!isReadOnly && (
        <ListRow
          icon="plus"
          tone="neutral"
          title="New sub-page"
          hasChevron={false}
          onPress={() => createPage(pageId)}
        />
      )}
    </ListGroup>
  );
}
