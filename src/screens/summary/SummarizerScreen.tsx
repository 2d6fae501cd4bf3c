import { useState, type ReactElement } from 'react';
import { RequireAiSource } from '../../components/ai/SetUpAi';
import { CardList, EmptyState, ListRow, QueryBoundary, Screen, SearchField } from '../../components/common';
import { PageIconTile } from '../../components/pages/PageIconTile';
import { getPageTitle } from '../../domain/pages/pageText';
import { useRunExclusiveOperation } from '../../hooks/core/useRunExclusiveOperation';
import { usePageSuggestions } from '../../hooks/search/useIndexQueries';
import { openPage } from '../../navigation/navigator';
import { summarizePage } from '../../services/summary/summaryCommands';

export function SummarizerScreen(): ReactElement {
  const runExclusiveOperation = useRunExclusiveOperation();
  const [searchText, setSearchText] = useState('');
  const pagesQuery = usePageSuggestions(searchText.trim());

  function startSummary(pageId: string): void {
    runExclusiveOperation(async workspace => {
      await summarizePage(workspace, pageId);
      openPage(pageId);
    });
  }

  const emptyMessage = searchText === '' ? 'Write or import a page first.' : 'Try another word from the title.';
  return (
    <Screen title="Summarizer" subtitle="Choose a page. Its summary goes at the top." isScrollable={false}>
      <RequireAiSource message="Get the main points of any page, however long.">
        <SearchField placeholder="Search pages" value={searchText} onChangeText={setSearchText} />
        <QueryBoundary
          query={pagesQuery}
          emptyState={<EmptyState icon="file-search-outline" title="No pages found" message={emptyMessage} />}
        >
          {pages => (
            <CardList
              items={pages}
              getKey={page => page.id}
              renderRow={page => (
                <ListRow
                  leading={<PageIconTile page={page} />}
                  title={getPageTitle(page)}
                  subtitle={page.path}
                  onPress={() => startSummary(page.id)}
                />
              )}
            />
          )}
        </QueryBoundary>
      </RequireAiSource>
    </Screen>
  );
}
