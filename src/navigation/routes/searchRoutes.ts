import type { SwitcherFilter } from '../../hooks/search/useSearchResults';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { SearchSettingsScreen } from '../../screens/search/SearchSettingsScreen';
import type { ScreenLoaders } from '../routeTypes';

export type SearchRoutes = {
  /** The `actions` filter is the command palette. */
  Search: { query?: string; filter?: SwitcherFilter } | undefined;
  SearchSettings: undefined;
};

export const searchScreens: ScreenLoaders<SearchRoutes> = {
  Search: () => SearchScreen,
  SearchSettings: () => SearchSettingsScreen,
};
