import { useEffect } from 'react';
import { usePlatform } from '../../context/ServicesContext';
import { commandRegistry, findShortcutCommand } from '../../navigation/commands/commandRegistry';
import { useRunCommand } from '../commands/useCommands';
import { useObservable } from '../core/useObservable';

/** Binds the shortcut of each registered command to the hardware keyboard. */
export function useHardwareShortcuts(): void {
  const { keyboard } = usePlatform();
  const commands = useObservable(commandRegistry, registry => registry.commands);
  const runCommand = useRunCommand();

  useEffect(() => {
    const shortcuts = commands.flatMap(command => command.shortcut ?? []);
    const shortcutsByKeyName = new Map(shortcuts.map(shortcut => [`${shortcut.modifiers} ${shortcut.key}`, shortcut]));
    keyboard.setCapturedKeys([...shortcutsByKeyName.keys()]);
    return keyboard.subscribe(keyName => {
      const shortcut = shortcutsByKeyName.get(keyName);
      const command = shortcut && findShortcutCommand(shortcut);
      if (command) runCommand(command);
    });
  }, [commands, keyboard, runCommand]);

  useEffect(() => () => keyboard.setCapturedKeys([]), [keyboard]);
}
