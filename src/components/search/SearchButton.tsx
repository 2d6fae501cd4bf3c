import type { ReactElement } from 'react';
import { openScreen } from '../../navigation/navigator';
import { IconButton } from '../common';

export function SearchButton(): ReactElement {
  return <IconButton icon="magnify" label="Search" onPress={() => openScreen('Search')} />;
}
