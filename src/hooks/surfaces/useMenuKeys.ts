import { useState } from 'react';
import { useKeyBindings } from './useKeyBindings';

/**
 * Moves a highlight through a menu with the arrow keys, and passes its index to `onSelect` on Enter. Returns the
 * highlighted index, which is null until an arrow key is pressed and after `itemCount` changes. With an `itemCount`
 * of 0, no key is captured.
 */
export function useMenuKeys(itemCount: number, onSelect: (index: number) => void): number | null {
  const [highlight, setHighlight] = useState<{ index: number; itemCount: number } | null>(null);
  const index = highlight?.itemCount === itemCount ? highlight.index : null;
  const moveHighlight = (newIndex: number): void =>
    setHighlight({ index: (newIndex + itemCount) % itemCount, itemCount });

  useKeyBindings(
    {
      down: () => moveHighlight((index ?? -1) + 1),
      up: () => moveHighlight((index ?? 0) - 1),
      ...(index !== null && { enter: () => onSelect(index) }),
    },
    itemCount > 0,
  );
  return index;
}
