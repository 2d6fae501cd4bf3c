import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { BlockType } from '../../../domain/records/recordTypes';
import { TileGrid } from '../../common';
import { addBlockOfKind } from '../kinds/addBlockOfKind';
import { getKindTile } from '../kinds/blockKinds';
import { SuggestionPanel } from './SuggestionPanel';

/** The block menu that a typed "/" opens. It is not a sheet, because Android drops keys while a modal takes the focus. */
export function SlashMenu({ query, types }: { query: string; types: readonly BlockType[] }): ReactElement {
  const styles = useStyles();
  const { session, runCommand } = useEditor();
  const tiles = types.map(type => ({
    ...getKindTile(type),
    onPress: () => runCommand(() => addBlockOfKind(session, type)),
  }));
  const defaultIndex = query === '' ? null : 0;

  return (
    <SuggestionPanel query={query} items={tiles} onDismiss={() => session.state.setState({ slashOffset: null })}>
      {selectedIndex => (
        <View style={styles.grid}>
          <TileGrid
            tiles={tiles.map((tile, index) => ({ ...tile, isHighlighted: index === (selectedIndex ?? defaultIndex) }))}
          />
        </View>
      )}
    </SuggestionPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { padding: spacing.sm, backgroundColor: colors.background },
}));
