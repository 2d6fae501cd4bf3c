import { difference, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Command, Shortcut } from './commandTypes';
import { staticCommands } from './staticCommands';

/** The commands of the palette and of hardware shortcuts, most recently registered first. */
export const commandRegistry = createStore<{ commands: readonly Command[] }>(() => ({ commands: staticCommands }));

/** Returns a function that unregisters `addedCommands`. */
export function registerCommands(addedCommands: readonly Command[]): () => void {
  commandRegistry.setState(({ commands }) => ({ commands: [...addedCommands, ...commands] }));
  return () => commandRegistry.setState(({ commands }) => ({ commands: difference(commands, addedCommands) }));
}

/** When several commands have `shortcut`, the most recently registered one wins. */
export function findShortcutCommand(shortcut: Shortcut): Command | undefined {
  return commandRegistry.getState().commands.find(command => isEqual(command.shortcut, shortcut));
}
