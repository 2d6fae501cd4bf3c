import type { SwitcherFilter } from '../../hooks/search/useSearchResults';
import { GraphScreen } from '../../screens/graph/GraphScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { SearchSettingsScreen } from '../../screens/search/SearchSettingsScreen';
import type { ScreenLoaders } from '../routeTypes';

export type SearchRoutes = {
  /** The `actions` filter is the command palette. */
  Search: { query?: string; filter?: SwitcherFilter } | undefined;
  SearchSettings: undefined;
  /** With `pageId`, the graph shows that page's neighbourhood. */
  Graph: { pageId?: string } | undefined;
};

export const searchScreens: ScreenLoaders<SearchRoutes> = {
  Search: () => SearchScreen,
  SearchSettings: () => SearchSettingsScreen,
  Graph: () => GraphScreen,
};
