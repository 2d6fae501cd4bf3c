import { useState, type ReactElement } from 'react';
import type { PageSummary } from '../../domain/pages/flattenPageTree';
import { getPageTitle } from '../../domain/pages/pageText';
import { usePagesByTitle } from '../../hooks/pages/usePageQueries';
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
        <EmptyState icon="file-search-outline" title="No pages found" message="Try another word from the title." />
      );
    return (
      <ListGroup>
        {pages.map(page => (
          <ListRow
            key={page.id}
            leading={<PageIconTile page={page} />}
            title={getPageTitle(page)}
            hasChevron={false}
            onPress={() => sheet.close(() => onSelect(page))}
          />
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
