import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { radius, sizes, spacing, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { GroupLabel } from './ListGroup';
import { Touchable } from './Touchable';

export interface GridTile {
  label: string;
  /** A second line under the label. */
  detail?: string;
  icon: IconName;
  tone?: Tone;
  isHighlighted?: boolean;
  onPress(): void;
}

const NARROW_WINDOW_WIDTH = 350;

/** A two-column grid of small cards. */
export function TileGrid({ label, tiles }: { label?: string; tiles: readonly GridTile[] }): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.group}>
      {label ? <GroupLabel>{label}</GroupLabel> : null}
      <View style={styles.grid}>
        {tiles.map(tile => (
          <Touchable key={tile.label} onPress={() => tile.onPress()} style={styles.cell}>
            <Card isPadded={false} style={[styles.tile, tile.isHighlighted && styles.highlighted]}>
              <IconTile icon={tile.icon} tone={tile.tone} />
              <View style={styles.texts}>
                <AppText variant={isNarrow ? 'label' : 'secondaryStrong'}>{tile.label}</AppText>
                {tile.detail ? (
                  <AppText variant="badge" color="textSecondary">
                    {tile.detail}
                  </AppText>
                ) : null}
              </View>
            </Card>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  highlighted: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
