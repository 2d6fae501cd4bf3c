import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import type { PropertyDefinition } from '../../../domain/databases/databaseTypes';
import { TITLE_PROPERTY } from '../../../domain/databases/properties';
import { AppText, IconButton, Touchable } from '../../common';
import { TableLine, type TableGeometry } from './TableLine';

interface TableHeaderProps {
  geometry: TableGeometry;
  onOpenColumnMenu(property: PropertyDefinition): void;
  onAddProperty(): void;
}

export function TableHeader({ geometry, onOpenColumnMenu, onAddProperty }: TableHeaderProps): ReactElement {
  function renderCell(property: PropertyDefinition): ReactElement {
    return (
      <Touchable
        aria-label={`Column ${property.name}`}
        onPress={() => onOpenColumnMenu(property)}
        style={[labelCellStyles.cell, property.type === 'number' && labelCellStyles.endAligned]}
      >
        <AppText variant="label" color="textSecondary" numberOfLines={1}>
          {property.name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <TableLine
      geometry={geometry}
      titleCell={renderCell(TITLE_PROPERTY)}
      renderCell={renderCell}
      trailing={<IconButton icon="plus" label="Add property" size={20} color="textSecondary" onPress={onAddProperty} />}
    />
  );
}

export const labelCellStyles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  endAligned: { alignItems: 'flex-end' },
});
