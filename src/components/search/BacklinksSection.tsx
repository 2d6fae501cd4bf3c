import { memo, useState, type ReactElement } from 'react';
import { getPageTitle } from '../../domain/pages/pageText';
import { formatCount } from '../../domain/text/formatCount';
import { useBacklinks } from '../../hooks/search/useIndexQueries';
import { openPage } from '../../navigation/navigator';
import { ListGroup, ListRow, ShowMoreButton } from '../common';
import { PageIconTile } from '../pages/PageIconTile';

const INITIAL_LINK_COUNT = 8;
const LINK_COUNT_STEP = 40;

export const BacklinksSection = memo(function BacklinksSection({ pageId }: { pageId: string }): ReactElement | null {
  const [limit, setLimit] = useState(INITIAL_LINK_COUNT);
  const { data: backlinks } = useBacklinks(pageId, limit);
  if (!backlinks || backlinks.pageCount === 0) return null;

  return (
    <ListGroup label={`${formatCount(backlinks.pageCount, 'page links', 'pages link')} here`}>
      {backlinks.links.map(({ page, blockId, context }) => (
        <ListRow
          key={page.id}
          leading={<PageIconTile page={page} />}
          title={getPageTitle(page)}
          subtitle={context}
          onPress={() => openPage(page.id, blockId)}
        />
      ))}
      {backlinks.pageCount > limit && <ShowMoreButton onPress={() => setLimit(limit + LINK_COUNT_STEP)} />}
    </ListGroup>
  );
});
