import { useState } from 'react';
import type { Command } from '../../navigation/commands/commandTypes';
import { useCommands } from './useCommands';

interface ListKeyOptions {
  itemCount: number;
  onSelect(index: number): void;
  onCancel(): void;
  /** The selection is cleared when this value changes, such as the text that filters the list. */
  resetKey?: string;
}

export function buildKeyCommand(key: string, run: () => void): Command {
  const shortcut = { key, modifiers: 'none' } as const;
  return { id: `list.${key}`, title: key, icon: 'keyboard-outline', group: 'Lists', isHidden: true, shortcut, run };
}

/** Binds the arrow, Enter and Escape keys to a list. Returns the selected index, or null before an arrow is pressed. */
export function useListKeys({ itemCount, onSelect, onCancel, resetKey = '' }: ListKeyOptions): number | null {
  const [selection, setSelection] = useState<{ index: number; resetKey: string } | null>(null);
  const selectedIndex = selection?.resetKey === resetKey && selection.index < itemCount ? selection.index : null;

  function selectIndex(index: number): void {
    if (itemCount > 0) setSelection({ index: (index + itemCount) % itemCount, resetKey });
  }

  useCommands([
    buildKeyCommand('ArrowDown', () => selectIndex((selectedIndex ?? -1) + 1)),
    buildKeyCommand('ArrowUp', () => selectIndex((selectedIndex ?? 0) - 1)),
    buildKeyCommand('Enter', () => {
      if (itemCount > 0) onSelect(selectedIndex ?? 0);
    }),
    buildKeyCommand('Escape', () => onCancel()),
  ]);
  return selectedIndex;
}
