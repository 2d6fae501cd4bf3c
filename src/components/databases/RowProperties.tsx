import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { DatabaseRow, DatabaseSchema } from '../../domain/databases/databaseTypes';
import { findProperty } from '../../domain/databases/properties';
import type { Page } from '../../domain/records/recordTypes';
import { useToday } from '../../hooks/core/useToday';
import { useDatabaseRow } from '../../hooks/databases/useDatabaseQueries';
import { usePage } from '../../hooks/pages/usePageQueries';
import { openScreen } from '../../navigation/navigator';
import { AppText, Icon, QueryBoundary, Skeleton, Touchable } from '../common';
import { CellEditorSheet } from './cells/CellEditorSheet';
import { EditableCell, type EditedCell } from './cells/EditableCell';
import { propertyTypeIcons } from './databaseIcons';
import { NewPropertySheet } from './properties/NewPropertySheet';

/** The properties at the top of a database row's page. It renders nothing for any other page. */
export function RowProperties({ page }: { page: Pick<Page, 'id' | 'parentId'> }): ReactElement | null {
  const parent = usePage(page.parentId ?? '').data;
  return parent?.isDatabase ? <RowPropertiesLoader databaseId={parent.id} rowId={page.id} /> : null;
}

function RowPropertiesLoader({ databaseId, rowId }: { databaseId: string; rowId: string }): ReactElement {
  return (
    <QueryBoundary query={useDatabaseRow(databaseId, rowId)} loadingState={<Skeleton height={sizes.touchTarget} />}>
      {({ schema, row }) => row && <PropertyList schema={schema} row={row} />}
    </QueryBoundary>
  );
}

function PropertyList({ schema, row }: { schema: DatabaseSchema; row: DatabaseRow }): ReactElement {
  const { databaseId, properties } = schema;
  const styles = useStyles();
  const today = useToday();
  const [editedCell, setEditedCell] = useState<EditedCell | null>(null);
  const [isAddingProperty, setIsAddingProperty] = useState(false);
  const sheetProperty = editedCell?.editor === 'sheet' ? findProperty(properties, editedCell.propertyId) : undefined;

  return (
    <View style={styles.list}>
      {properties.map(property => (
        <View key={property.id} style={styles.row}>
          <Touchable
            aria-label={`Edit property ${property.name}`}
            onPress={() => openScreen('DatabaseProperty', { databaseId, propertyId: property.id })}
            style={[styles.label, styles.nameColumn]}
          >
            <Icon name={propertyTypeIcons[property.type]} size={18} />
            <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.name}>
              {property.name}
            </AppText>
          </Touchable>
          <EditableCell
            layout="page"
            row={row}
            property={property}
            today={today}
            editedCell={editedCell}
            setEditedCell={setEditedCell}
          />
        </View>
      ))}
      <Touchable onPress={() => setIsAddingProperty(true)} style={styles.label}>
        <Icon name="plus" size={18} />
        <AppText variant="secondary" color="textSecondary">
          Add property
        </AppText>
      </Touchable>
      {sheetProperty && (
        <CellEditorSheet
          databaseId={databaseId}
          row={row}
          property={sheetProperty}
          onClose={() => setEditedCell(null)}
        />
      )}
      {isAddingProperty && <NewPropertySheet schema={schema} onClose={() => setIsAddingProperty(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { marginBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  label: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nameColumn: { width: '38%', maxWidth: 180 },
  name: { flex: 1 },
}));
