import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { getPageIcon } from '../../constants/icons';
import { radius, sizes, spacing } from '../../constants/theme';
import { IsInListPaneContext } from '../../context/ListPaneContext';
import { usePlatform } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import type { PageTreeRow } from '../../domain/pages/flattenPageTree';
import { getPageTitle } from '../../domain/pages/pageText';
import { AppText, Icon, IconButton, Touchable } from '../common';

interface PageTreeItemProps {
  row: PageTreeRow;
  /** The number at the end of the row; hidden when 0. */
  itemCount: number;
  isHighlighted: boolean;
  /** True in a flat list, whose rows need no space for the expand button. */
  isFlat?: boolean;
  onOpen(): void;
  onToggle?(): void;
  onOpenMenu?(): void;
}

const INDENT_WIDTH = 20;
/** Deeper pages share this indent, so that their titles stay readable on a phone. */
const MAX_INDENT_DEPTH = 6;

export function PageTreeItem({
  row,
  itemCount,
  isHighlighted,
  isFlat,
  onOpen,
  onToggle,
  onOpenMenu,
}: PageTreeItemProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = usePlatform();
  const { page, depth, isExpanded } = row;
  const title = getPageTitle(page);
  const isInListPane = useContext(IsInListPaneContext);
  const hasMenuSlot = !isInListPane || (isHighlighted && onOpenMenu !== undefined);

  function openMenuWithHaptic(): void {
    playHaptic('lift');
    onOpenMenu?.();
  }

  return (
    <View
      style={[
        styles.row,
        { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH },
        isInListPane && styles.paneRow,
        isHighlighted && styles.highlighted,
      ]}
    >
      <View style={isFlat ? styles.edgePadding : styles.buttonSlot}>
        {!isFlat && onToggle && page.childCount > 0 && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-right'}
            label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
            size={20}
            color="textSecondary"
            onPress={onToggle}
          />
        )}
      </View>
      <Touchable aria-label={title} onPress={onOpen} onLongPress={onOpenMenu && openMenuWithHaptic} style={styles.link}>
        <Icon name={getPageIcon(page).name} size={20} color={depth === 0 ? 'primary' : 'textSecondary'} />
        <AppText
          variant={depth === 0 ? 'rowTitle' : 'body'}
          color={isHighlighted ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        {itemCount > 0 && (
          <AppText variant="caption" color="textSecondary" isNumeric>
            {itemCount.toLocaleString('en-US')}
          </AppText>
        )}
      </Touchable>
      <View style={hasMenuSlot ? styles.buttonSlot : styles.edgePadding}>
        {hasMenuSlot && onOpenMenu && (
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${title}`}
            size={20}
            color="textSecondary"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  paneRow: { borderRadius: radius.field },
  highlighted: { backgroundColor: colors.primaryTint },
  buttonSlot: { width: sizes.touchTarget },
  edgePadding: { width: 14 },
  link: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
