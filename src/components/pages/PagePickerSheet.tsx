import { useState, type ReactElement } from 'react';
import type { PageSummary } from '../../domain/pages/flattenPageTree';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePage, usePagesByTitle } from '../../hooks/pages/usePageQueries';
import { EmptyState, ListGroup, ListRow, QueryBoundary, SearchField, Sheet, useSheet, type MenuItem } from '../common';
import { PageIconTile } from './PageIconTile';

interface PagePickerSheetProps {
  title: string;
  /** A choice above the pages, such as "Top level". */
  extraChoice?: MenuItem;
  excludedPageId?: string;
  /** Runs after the sheet has closed. */
  onSelect(page: Pick<PageSummary, 'id' | 'title'>): void;
  onClose(): void;
}

/** Names the parent, which distinguishes pages with the same title. */
function PageChoice({ page, onPress }: { page: PageSummary; onPress(): void }): ReactElement {
  const { data: parent } = usePage(page.parentId ?? '');
  return (
    <ListRow
      leading={<PageIconTile page={page} />}
      title={getPageTitle(page)}
      subtitle={parent && getPageTitle(parent)}
      lineCount={1}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

export function PagePickerSheet({
  title,
  extraChoice,
  excludedPageId,
  onSelect,
  onClose,
}: PagePickerSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [searchText, setSearchText] = useState('');
  const pagesQuery = usePagesByTitle(searchText.trim());

  function renderPages(pages: PageSummary[]): ReactElement {
    if (pages.length === 0)
      return (
        <EmptyState
          icon="file-search-outline"
          title="No pages found"
          message={
            searchText.trim() === '' ? 'Pages that you create are listed here.' : 'Try another word from the title.'
          }
        />
      );
    return (
      <ListGroup>
        {pages.map(page => (
          <PageChoice key={page.id} page={page} onPress={() => sheet.close(() => onSelect(page))} />
        ))}
      </ListGroup>
    );
  }

  return (
    <Sheet
      sheet={sheet}
      title={title}
      isTall
      header={<SearchField placeholder="Search pages" value={searchText} onChangeText={setSearchText} />}
    >
      {extraChoice && (
        <ListGroup>
          <ListRow hasChevron={false} {...extraChoice} onPress={() => sheet.close(extraChoice.onPress)} />
        </ListGroup>
      )}
      <QueryBoundary query={pagesQuery}>
        {pages => renderPages(pages.filter(page => page.id !== excludedPageId))}
      </QueryBoundary>
    </Sheet>
  );
}
