import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/common';
import { destinations, type DestinationName } from '../constants/destinations';
import { sizes } from '../constants/theme';
import { IsInListPaneContext, ListPaneContext } from '../context/ListPaneContext';
import { createThemedStyles } from '../context/ThemeContext';
import { useDetailRoute } from '../hooks/core/useDetailRoute';
import { useLayout } from '../hooks/core/useLayout';
import { destinationScreens } from './destinationScreens';
import { stackScreens } from './stackScreens';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** A destination's stack. It keeps its position in the tree at every width, so resizing preserves its screens. */
export function DestinationStack({ route }: { route: { name: DestinationName } }): ReactElement {
  const styles = useStyles();
  const screenOptions = useStackOptions();
  const { hasThreePanes } = useLayout();
  const { icon, emptyDetailTitle } = destinations[route.name];
  const RootScreen = destinationScreens[route.name]();
  const hasListPane = hasThreePanes && emptyDetailTitle !== undefined;
  const [isDetailExpanded, setIsDetailExpanded] = useState(false);
  const listPane = useMemo(
    () => (hasListPane ? { isDetailExpanded, setIsDetailExpanded } : null),
    [hasListPane, isDetailExpanded],
  );
  const hasDetail = useDetailRoute()?.name !== 'Root';

  return (
    <View style={styles.panes}>
      {hasListPane && (
        <View style={[styles.listPane, isDetailExpanded && hasDetail && styles.hidden]}>
          <IsInListPaneContext value>
            <RootScreen />
          </IsInListPaneContext>
        </View>
      )}
      <View style={styles.detailPane}>
        <ListPaneContext value={listPane}>
          <Stack.Navigator screenOptions={screenOptions}>
            <Stack.Screen name="Root">
              {() =>
                hasListPane ? (
                  <EmptyState icon={icon} title={emptyDetailTitle} message="Choose from the list to see it here." />
                ) : (
                  <RootScreen />
                )
              }
            </Stack.Screen>
            {Object.entries(stackScreens).map(([name, getComponent]) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
            ))}
          </Stack.Navigator>
        </ListPaneContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: sizes.listPane, borderRightWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
  detailPane: { flex: 1, overflow: 'hidden' },
}));
