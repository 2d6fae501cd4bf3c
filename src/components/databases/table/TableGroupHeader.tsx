import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { CellValue, PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { hasOptions } from '../../../domain/databases/properties';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import type { RowGroup } from '../../../domain/databases/views/viewResult';
import { formatCount } from '../../../domain/text/formatCount';
import { AppText, Icon, IconButton, Touchable } from '../../common';
import { CellContent } from '../cells/CellContent';
import { PinnedView, type TableGeometry } from './TableLine';

interface TableGroupHeaderProps {
  group: RowGroup;
  property: PropertyDefinition;
  geometry: TableGeometry;
  today: string;
  isCollapsed: boolean;
  onToggle(): void;
  onAddRow(groupValue: CellValue): void;
}

function getGroupLabel(value: CellValue, property: PropertyDefinition, today: string): string {
  if (property.type === 'checkbox') return value ? 'Checked' : 'Unchecked';
  return value === null ? 'No value' : formatCellLabel(value, property, today);
}

export function TableGroupHeader({
  group,
  property,
  geometry,
  today,
  isCollapsed,
  onToggle,
  onAddRow,
}: TableGroupHeaderProps): ReactElement {
  const styles = useStyles();
  const label = getGroupLabel(group.value, property, today);
  return (
    <View style={styles.band}>
      <PinnedView scrollX={geometry.scrollX} style={[styles.content, { width: geometry.viewportWidth }]}>
        <Touchable
          aria-label={`Group ${label}, ${formatCount(group.rows.length, 'row')}`}
          aria-expanded={!isCollapsed}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={20} />
          {hasOptions(property.type) && group.value !== null ? (
            <CellContent property={property} value={group.value} today={today} />
          ) : (
            <AppText variant="control" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary" isNumeric>
            {group.rows.length}
          </AppText>
        </Touchable>
        <IconButton
          icon="plus"
          label={`Add a row to ${label}`}
          size={20}
          color="textSecondary"
          onPress={() => onAddRow(group.value)}
        />
      </PinnedView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  band: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  content: { flexDirection: 'row', paddingLeft: spacing.md, paddingRight: 6 },
  toggle: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
