import { useNavigation } from '@react-navigation/native';
import { useRunCommand } from '../../hooks/commands/useCommands';
import { goBack, openPage } from '../../navigation/navigator';
import type { SwitcherItem } from './buildSwitcherSections';

/** A page opens above the switcher, so that Back returns to the results. A command runs after the switcher closes. */
export function useOpenSwitcherItem(): (item: SwitcherItem | undefined) => void {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  return item => {
    // The switcher has lost focus when a second tap arrives during the transition.
    if (!item || !navigation.isFocused()) return;
    if ('hit' in item) {
      openPage(item.hit.page.id, item.hit.blockId ?? undefined);
    } else {
      goBack();
      runCommand(item.command, item.query);
    }
  };
}
