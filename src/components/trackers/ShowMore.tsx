import { useState, type ReactElement, type ReactNode } from 'react';
import { ShowMoreButton } from '../common';

interface ShowMoreProps<Item> {
  items: readonly Item[];
  pageSize?: number;
  label?: string;
  children(visibleItems: Item[]): ReactNode;
}

/** Reveals a long list in pages, for a list that shares its scroll view with other content. */
export function ShowMore<Item>({ items, pageSize = 20, label, children }: ShowMoreProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <ShowMoreButton label={label} onPress={() => setVisibleCount(visibleCount + pageSize)} />
      )}
    </>
  );
}
