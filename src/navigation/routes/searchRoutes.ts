import { SearchScreen } from '../../screens/search/SearchScreen';
import type { ScreenLoaders } from '../routeTypes';

export type SearchRoutes = {
  /** The `actions` filter is the command palette. */
  Search: { query?: string; filter?: 'all' | 'pages' | 'todos' | 'pdfs' | 'actions' } | undefined;
};

export const searchScreens: ScreenLoaders<SearchRoutes> = {
  Search: () => SearchScreen,
};
