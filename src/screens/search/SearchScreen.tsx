import { useState, type ReactElement } from 'react';
import { Button, Chip, ChipRow, QueryBoundary, Screen, SearchField } from '../../components/common';
import { buildSwitcherSections } from '../../components/search/buildSwitcherSections';
import { IndexingBanner } from '../../components/search/IndexingBanner';
import { SwitcherEmptyState } from '../../components/search/SwitcherEmptyState';
import { SwitcherList } from '../../components/search/SwitcherList';
import { useOpenSwitcherItem } from '../../components/search/useOpenSwitcherItem';
import { listHighlightedWords, MAX_QUERY_LENGTH } from '../../domain/search/matchExpressions';
import { useListKeys } from '../../hooks/commands/useListKeys';
import { useSearchResults, type SwitcherFilter } from '../../hooks/search/useSearchResults';
import { commandRegistry } from '../../navigation/commands/commandRegistry';
import { goBack } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { DEFAULT_HIT_LIMIT } from '../../services/search/searchPages';

/** Under "All", few enough keyword hits that related pages and actions are within reach. */
const OVERVIEW_HIT_LIMIT = 6;
const RECENT_PAGE_LIMIT = 8;

const filterChips: { filter: SwitcherFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'pages', label: 'Pages' },
  { filter: 'todos', label: 'Todos' },
  { filter: 'pdfs', label: 'PDFs' },
  { filter: 'actions', label: 'Actions' },
];

/** The quick switcher and the command palette. */
export function SearchScreen({ route, navigation }: RouteProps<'Search'>): ReactElement {
  const filter = route.params?.filter ?? 'all';
  const [text, setText] = useState(route.params?.query ?? '');
  // Read in the first render, while the screen underneath still has its commands registered.
  const [commands] = useState(() => commandRegistry.getState().commands);
  const query = text.trim();
  const resetKey = `${filter} ${query}`;
  const [paging, setPaging] = useState({ resetKey: '', limit: 0 });
  const overviewLimit = query === '' ? RECENT_PAGE_LIMIT : OVERVIEW_HIT_LIMIT;
  const initialLimit = filter === 'all' ? overviewLimit : DEFAULT_HIT_LIMIT;
  const limit = paging.resetKey === resetKey ? paging.limit : initialLimit;

  // One hit beyond the limit shows whether there are more.
  const { hitsQuery, relatedHits, isSearching } = useSearchResults(query, filter, limit + 1);
  const hits = hitsQuery.data ?? [];
  const sections = buildSwitcherSections({ query, filter, hits: hits.slice(0, limit), relatedHits, commands });
  const items = sections.flatMap(section => section.items);
  const hasMatches = items.some(item => 'hit' in item || !item.command.acceptsQuery || filter === 'actions');
  const openItem = useOpenSwitcherItem();
  const selectedIndex = useListKeys({
    itemCount: items.length,
    // Enter must not act on the results of an earlier keystroke.
    onSelect: index => openItem(hitsQuery.isPlaceholderData ? undefined : items[index]),
    onCancel: goBack,
    resetKey,
  });

  const searchField = (
    <SearchField
      autoFocus
      placeholder={filter === 'actions' ? 'Search actions' : 'Search your notes'}
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      onChangeText={setText}
    />
  );
  const header = (
    <>
      {filter !== 'actions' && <IndexingBanner stage="text" />}
      {!hasMatches && !isSearching && <SwitcherEmptyState filter={filter} hasQuery={query !== ''} />}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      maxWidth="100%"
      leading={null}
      center={searchField}
      actions={<Button label="Cancel" variant="plain" isCompact onPress={goBack} />}
    >
      <ChipRow>
        {filterChips.map(chip => (
          <Chip
            key={chip.filter}
            label={chip.label}
            isSelected={chip.filter === filter}
            onPress={() => navigation.setParams({ filter: chip.filter })}
          />
        ))}
      </ChipRow>
      <QueryBoundary query={hitsQuery}>
        {() => (
          <SwitcherList
            sections={sections}
            words={listHighlightedWords(query)}
            selectedKey={selectedIndex === null ? undefined : items[selectedIndex]?.key}
            resetKey={resetKey}
            header={header}
            onOpenItem={openItem}
            onShowMore={
              hits.length > limit ? () => setPaging({ resetKey, limit: limit + DEFAULT_HIT_LIMIT }) : undefined
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
