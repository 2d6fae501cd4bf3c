import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { DatabaseRow } from '../../../domain/databases/databaseTypes';
import { getPageTitle } from '../../../domain/pages/pageText';
import { openPage } from '../../../navigation/navigator';
import { AppText, Touchable } from '../../common';
import { EditableCell, type EditedCell, type SetEditedCell } from '../cells/EditableCell';
import { TABLE_ROW_HEIGHT } from './tableColumns';
import { TableLine, type TableGeometry } from './TableLine';

interface TableRowProps {
  row: DatabaseRow;
  geometry: TableGeometry;
  today: string;
  /** The edited cell, when it is in this row. */
  editedCell: EditedCell | null;
  setEditedCell: SetEditedCell;
  onOpenMenu(row: DatabaseRow): void;
}

const MENU_ACTIONS = [{ name: 'longpress', label: 'Row actions' }];

export const TableRow = memo(function TableRow({ geometry, onOpenMenu, ...cellProps }: TableRowProps): ReactElement {
  const { row } = cellProps;
  const titleCell = (
    <Touchable
      onPress={() => openPage(row.id)}
      onLongPress={() => onOpenMenu(row)}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={() => onOpenMenu(row)}
      style={styles.title}
    >
      <AppText variant="secondaryStrong" color={row.title.trim() ? 'text' : 'textSecondary'} numberOfLines={2}>
        {getPageTitle(row)}
      </AppText>
    </Touchable>
  );
  return (
    <TableLine
      geometry={geometry}
      titleCell={titleCell}
      renderCell={property => <EditableCell {...cellProps} layout="table" property={property} />}
    />
  );
});

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: TABLE_ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: 6,
  },
});
