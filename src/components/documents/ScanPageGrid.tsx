import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useScanImageUri } from '../../hooks/documents/useScanDraft';
import type { ScanPage } from '../../services/documents/ScanDraftStore';
import { AppText, Card, Icon, IconTile, Touchable } from '../common';

interface ScanPageGridProps {
  pages: readonly ScanPage[];
  disabled: boolean;
  onSelect(page: ScanPage): void;
  onAdd(): void;
}

function PageThumbnail({ page, pageNumber }: { page: ScanPage; pageNumber: number }): ReactElement {
  const styles = useStyles();
  const uri = useScanImageUri(page.croppedName ?? page.photoName);
  return (
    <Card isPadded={false} style={styles.fill}>
      <View style={styles.imageFrame}>
        {uri ? <Image source={{ uri }} resizeMode="contain" style={styles.fill} /> : null}
      </View>
      <View style={styles.caption}>
        <AppText variant="label">Page {pageNumber}</AppText>
        <Icon name="dots-horizontal" size={20} />
      </View>
    </Card>
  );
}

export function ScanPageGrid({ pages, disabled, onSelect, onAdd }: ScanPageGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <Touchable key={page.id} disabled={disabled} onPress={() => onSelect(page)} style={styles.cell}>
          <PageThumbnail page={page} pageNumber={index + 1} />
        </Touchable>
      ))}
      <Touchable disabled={disabled} onPress={onAdd} style={styles.cell}>
        <View style={styles.addTile}>
          <IconTile icon="plus" size={44} />
          <AppText variant="secondaryStrong" color="primary">
            Add a page
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -6 },
  cell: { width: '50%', maxWidth: 228, height: 256, padding: 6 },
  imageFrame: { flex: 1, padding: spacing.md, backgroundColor: colors.surfaceMuted },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: spacing.md },
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
