import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/core/useLayout';
import { openDrawer } from '../../navigation/navigator';
import { IconButton } from './IconButton';
import { Screen, type ScreenProps } from './Screen';

/** The first screen of a destination. On phones its header opens the drawer. */
export function DestinationScreen(screenProps: ScreenProps): ReactElement {
  const { hasFixedSidebar } = useLayout();
  return (
    <Screen
      {...screenProps}
      leading={hasFixedSidebar ? null : <IconButton icon="menu" label="Open menu" onPress={openDrawer} />}
    />
  );
}
