import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../../constants/theme';

export interface Layout {
  hasFixedSidebar: boolean;
  hasThreePanes: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { hasFixedSidebar: width >= breakpoints.sidebar, hasThreePanes: width >= breakpoints.threePanes };
}
