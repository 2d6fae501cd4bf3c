import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { PdfIndexerHost } from '../components/documents/PdfIndexerHost';
import { SidebarContainer } from '../components/shell/SidebarContainer';
import { SurfacesHost } from '../components/surfaces/SurfacesHost';
import { destinationNames, type DestinationName } from '../constants/destinations';
import { DestinationStack } from './DestinationStack';
import { NavigationRoot } from './NavigationRoot';

const Tabs = createBottomTabNavigator<Record<DestinationName, undefined>>();

function renderSidebar({ state }: BottomTabBarProps): ReactElement {
  return <SidebarContainer activeDestination={destinationNames[state.index] ?? 'Home'} />;
}

/** The six destinations. The tab bar is the sidebar. */
export function WorkspaceNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Tabs.Navigator tabBar={renderSidebar} screenOptions={{ headerShown: false, tabBarPosition: 'left' }}>
        {destinationNames.map(name => (
          <Tabs.Screen key={name} name={name} component={DestinationStack} />
        ))}
      </Tabs.Navigator>
      <SurfacesHost />
      <PdfIndexerHost />
    </NavigationRoot>
  );
}
