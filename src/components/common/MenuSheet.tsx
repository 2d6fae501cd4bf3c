import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { useListKeys } from '../../hooks/commands/useListKeys';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, useSheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress(): void };

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped. Items with `isChecked` form a single-choice list. */
  items: readonly (MenuItem | false)[];
  footnote?: string;
  onClose(): void;
}

/** A list of actions or options. The chosen item's `onPress` runs after the sheet has closed. */
export function MenuSheet({ title, items, footnote, onClose }: MenuSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const visibleItems = items.filter(item => item !== false);
  const hasIcons = visibleItems.some(item => item.icon !== undefined || item.leading !== undefined);
  const selectedIndex = useListKeys({
    itemCount: visibleItems.length,
    onSelect(index) {
      const item = visibleItems[index];
      if (item && !item.disabled) sheet.close(item.onPress);
    },
    onCancel: sheet.close,
  });

  return (
    <Sheet sheet={sheet} title={title}>
      <ListGroup footnote={footnote} dividerInset={hasIcons ? undefined : spacing.lg}>
        {visibleItems.map((item, index) => (
          <ListRow
            key={index}
            hasChevron={false}
            isHighlighted={index === selectedIndex}
            {...item}
            onPress={() => sheet.close(item.onPress)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
