import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPageIcon, pageIcons } from '../../constants/icons';
import { radius, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Page } from '../../domain/records/recordTypes';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { updatePage } from '../../services/pages/updatePage';
import { IconTile, Sheet, Touchable, useSheet } from '../common';

interface PageIconSheetProps {
  page: Pick<Page, 'id' | 'icon' | 'isDatabase'>;
  onClose(): void;
}

export function PageIconSheet({ page, onClose }: PageIconSheetProps): ReactElement {
  const styles = useStyles();
  const sheet = useSheet(onClose);
  const runOperation = useRunOperation();
  const selectedName = getPageIcon(page).name;

  function selectIcon(icon: string): void {
    sheet.close(() => runOperation(workspace => updatePage(workspace, page.id, { icon })));
  }

  return (
    <Sheet sheet={sheet} title="Choose an icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {pageIcons.map(({ name, label, tone }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            aria-label={label}
            onPress={() => selectIcon(name)}
            style={styles.cell}
          >
            <View style={[styles.ring, name === selectedName && styles.selectedRing]}>
              <IconTile icon={name} tone={tone} size={sizes.touchTarget} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '16.66%', alignItems: 'center' },
  ring: { borderRadius: radius.field, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
