import { groupBy, sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import type { BlockBody } from '../../../domain/blocks/blockContent';
import { getBlockPlainText } from '../../../domain/blocks/blockText';
import { countWords } from '../../../domain/text/countWords';
import { formatCount } from '../../../domain/text/formatCount';
import { useListKeys } from '../../../hooks/commands/useListKeys';
import { AppText, Sheet, TileGrid, useSheet } from '../../common';
import type { PageMenuSheetProps } from '../../pages/usePageMenu';

function formatStatistics(blocks: readonly BlockBody[]): string {
  const texts = blocks.map(getBlockPlainText);
  const characterCount = sumBy(texts, text => text.length);
  return `${formatCount(sumBy(texts, countWords), 'word')} · ${formatCount(characterCount, 'character')}`;
}

/** The editor's page menu. It has too many actions for one list, so they are tiles in groups. */
export function PageMenuSheet({ title, items, onClose }: PageMenuSheetProps): ReactElement {
  const { session } = useEditor();
  const sheet = useSheet(onClose);
  const [statistics] = useState(() => formatStatistics(session.document.listBlocks()));
  const itemsByGroup = groupBy(items, item => item.group ?? 'Page');
  const orderedItems = Object.values(itemsByGroup).flat();
  const selectedIndex = useListKeys({
    itemCount: orderedItems.length,
    onSelect: index => sheet.close(orderedItems[index]?.onPress),
    onCancel: sheet.close,
  });

  return (
    <Sheet sheet={sheet} title={title}>
      {Object.entries(itemsByGroup).map(([group, groupItems]) => (
        <TileGrid
          key={group}
          label={group}
          tiles={groupItems.map(item => ({
            label: item.title,
            icon: item.icon,
            tone: item.isDestructive ? 'rose' : item.tone,
            isHighlighted: orderedItems.indexOf(item) === selectedIndex,
            onPress: () => sheet.close(item.onPress),
          }))}
        />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered isNumeric>
        {statistics}
      </AppText>
    </Sheet>
  );
}
