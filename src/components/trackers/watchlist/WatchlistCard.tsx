import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../../constants/theme';
import type { Tracked } from '../../../domain/records/recordTypes';
import { toSecurityReference } from '../../../domain/trackers/securities';
import { useRunOperation } from '../../../hooks/core/useRunOperation';
import { moveTracked } from '../../../services/trackers/watchlist';
import { Card, Divider, MenuSheet } from '../../common';
import { ReorderableRow, type RowDrag } from './ReorderableRow';
import { useSecurityActions } from './useSecurityActions';
import { WatchlistRow } from './WatchlistRow';

const ROW_TEXT_HEIGHT = 44;
const MIN_WIDTH_WITH_TILES = 335;

export function WatchlistCard({ watchlist }: { watchlist: readonly Tracked[] }): ReactElement {
  const runOperation = useRunOperation();
  const { buildNotesItem, buildRemoveItem } = useSecurityActions();
  const { fontScale } = useWindowDimensions();
  const drag = useSharedValue<RowDrag>(null);
  const [isNarrow, setIsNarrow] = useState(false);
  const [menuTracked, setMenuTracked] = useState<Tracked | null>(null);
  const menuIndex = watchlist.findIndex(tracked => tracked.id === menuTracked?.id);

  const orderKey = watchlist.map(tracked => tracked.id).join();
  useLayoutEffect(() => drag.set(null), [drag, orderKey]);

  function moveToIndex(tracked: Tracked, targetIndex: number): void {
    runOperation(workspace =>
      moveTracked(workspace, tracked.id, (watchlist[targetIndex] ?? tracked).id).catch((error: unknown) => {
        drag.set(null);
        throw error;
      }),
    );
  }

  return (
    <Card
      isPadded={false}
      onLayout={event => setIsNarrow(event.nativeEvent.layout.width < MIN_WIDTH_WITH_TILES * fontScale)}
    >
      {watchlist.map((tracked, index) => (
        <ReorderableRow
          key={tracked.id}
          index={index}
          rowCount={watchlist.length}
          rowHeight={ROW_TEXT_HEIGHT * fontScale + spacing.xl}
          drag={drag}
          onDrop={targetIndex => moveToIndex(tracked, targetIndex)}
          onRelease={() => setMenuTracked(tracked)}
        >
          {index > 0 && <Divider inset={isNarrow ? spacing.lg : undefined} />}
          <WatchlistRow
            security={toSecurityReference(tracked)}
            isNarrow={isNarrow}
            onOpenMenu={() => setMenuTracked(tracked)}
          />
        </ReorderableRow>
      ))}
      {menuTracked && (
        <MenuSheet
          title={menuTracked.symbol}
          items={[
            buildNotesItem(menuTracked),
            menuIndex > 1 && {
              title: 'Move to top',
              icon: 'arrow-collapse-up',
              onPress: () => moveToIndex(menuTracked, 0),
            },
            menuIndex > 0 && {
              title: 'Move up',
              icon: 'arrow-up',
              onPress: () => moveToIndex(menuTracked, menuIndex - 1),
            },
            menuIndex < watchlist.length - 1 && {
              title: 'Move down',
              icon: 'arrow-down',
              onPress: () => moveToIndex(menuTracked, menuIndex + 1),
            },
            buildRemoveItem(menuTracked),
          ]}
          onClose={() => setMenuTracked(null)}
        />
      )}
    </Card>
  );
}
