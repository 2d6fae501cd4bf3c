import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { IsInListPaneContext } from '../../context/ListPaneContext';
import { useLayout } from '../../hooks/core/useLayout';
import { openDrawer } from '../../navigation/navigator';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';

/** Beside a detail pane, the title and the add button share the header, so that the list starts higher. */
function ListPaneScreen({ title, titleAccessory, actions, floatingButton, ...screenProps }: ScreenProps): ReactElement {
  return (
    <Screen
      {...screenProps}
      leading={null}
      center={
        <View style={styles.titleRow}>
          <AppText role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
      }
      actions={
        <>
          {actions}
          {floatingButton && <IconButton icon="plus" color="primary" {...floatingButton} />}
        </>
      }
    />
  );
}

/** The first screen of a destination. On phones its header opens the drawer. */
export function DestinationScreen(screenProps: ScreenProps): ReactElement {
  const { hasFixedSidebar } = useLayout();
  const isInListPane = useContext(IsInListPaneContext);
  if (isInListPane) return <ListPaneScreen {...screenProps} />;
  return (
    <Screen
      {...screenProps}
      leading={hasFixedSidebar ? null : <IconButton icon="menu" label="Open menu" onPress={openDrawer} />}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 2 },
  title: { flexShrink: 1 },
});
