import { useNavigation } from '@react-navigation/native';
import { useRunCommand } from '../../hooks/commands/useCommands';
import { useOpenPassage } from '../../hooks/search/useOpenPassage';
import { goBack } from '../../navigation/navigator';
import type { SwitcherItem } from './buildSwitcherSections';

/** A page opens above the switcher, so that Back returns to the results. A command runs after the switcher closes. */
export function useOpenSwitcherItem(): (item: SwitcherItem | undefined) => void {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const openPassage = useOpenPassage();
  return item => {
    // The switcher has lost focus when a second tap arrives during the transition.
    if (!item || !navigation.isFocused()) return;
    if ('hit' in item) {
      openPassage({ ...item.hit, pageId: item.hit.page.id });
    } else {
      goBack();
      runCommand(item.command, item.query);
    }
  };
}
