import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DestinationName } from '../../constants/destinations';
import { sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/core/useLayout';
import { Drawer } from './Drawer';
import { Sidebar } from './Sidebar';

/** Shows the sidebar as a fixed pane on wide windows and in a drawer on phones. */
export function SidebarContainer({ activeDestination }: { activeDestination: DestinationName }): ReactElement {
  const styles = useStyles();
  const { hasFixedSidebar } = useLayout();
  const sidebar = <Sidebar activeDestination={activeDestination} />;
  return hasFixedSidebar ? <View style={styles.pane}>{sidebar}</View> : <Drawer>{sidebar}</Drawer>;
}

const useStyles = createThemedStyles(colors => ({
  pane: { width: sizes.sidebar, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
}));
