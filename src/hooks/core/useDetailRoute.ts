import { activeRoute } from '../../navigation/navigator';
import type { ActiveRoute } from '../../navigation/routeTypes';
import { useLayout } from './useLayout';
import { useObservable } from './useObservable';

/** Returns the route in the detail pane, so that a list can highlight its row. Returns null with fewer than three panes. */
export function useDetailRoute(): ActiveRoute | null {
  const { hasThreePanes } = useLayout();
  return useObservable(activeRoute, ({ route }) => (hasThreePanes ? route : null));
}
