import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { buildColumnDraft, getColumnNameError, type ColumnDraft } from '../../../domain/databases/columns/columnDrafts';
import { hasOptions, propertyTypeLabels } from '../../../domain/databases/properties';
import { formatCellLabel } from '../../../domain/databases/values/formatCell';
import { parseValue } from '../../../domain/databases/values/parseValue';
import { AppText, Card, Chip, TextField, Toggle } from '../../common';
import { propertyTypeIcons } from '../databaseIcons';
import { PropertyTypeSheet } from '../properties/PropertyTypeSheet';
import { InvalidValues } from './InvalidValues';
import { NotationChoices } from './NotationChoices';

interface ColumnsPreviewProps {
  columns: readonly ColumnDraft[];
  /** Names each row in the list of values that do not fit. */
  rowTitles: readonly string[];
  onChange(columns: ColumnDraft[]): void;
}

interface ColumnCardProps {
  column: ColumnDraft;
  nameError: string | undefined;
  rowTitles: readonly string[];
  onChange(column: ColumnDraft): void;
}

const EXAMPLE_COUNT = 4;
const EXAMPLE_ROW_COUNT = 30;

/** Returns the first distinct values as they will be stored, so that the user can check how they were read. */
function formatExamples({ type, texts, notation, optionNames }: ColumnDraft): string {
  const labels = hasOptions(type)
    ? optionNames
    : texts
        .slice(0, EXAMPLE_ROW_COUNT)
        .map(text => formatCellLabel(parseValue(text, type, notation), { type, options: [] }));
  return uniq(labels.filter(Boolean)).slice(0, EXAMPLE_COUNT).join('  ·  ');
}

function ColumnCard({ column, nameError, rowTitles, onChange }: ColumnCardProps): ReactElement {
  const { name, type, isIncluded, question, notation } = column;
  const [isChoosingType, setIsChoosingType] = useState(false);
  const examples = isIncluded ? formatExamples(column) : 'Left out';

  return (
    <Card style={styles.card}>
      <TextField
        label="Property name"
        value={name}
        onChangeText={newName => onChange({ ...column, name: newName })}
        errorMessage={isIncluded ? nameError : undefined}
      />
      <View style={styles.controls}>
        <Chip
          label={propertyTypeLabels[type]}
          accessibilityLabel={`Type of ${name}: ${propertyTypeLabels[type]}`}
          icon={propertyTypeIcons[type]}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosingType(true)}
        />
        <AppText aria-hidden variant="caption" color="textSecondary" style={styles.toggleLabel}>
          Include
        </AppText>
        <Toggle
          label={`Include ${name}`}
          isOn={isIncluded}
          onChange={isOn => onChange({ ...column, isIncluded: isOn })}
        />
      </View>
      {examples !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.examples}>
          {examples}
        </AppText>
      )}
      {isIncluded && question && (
        <NotationChoices
          question={question}
          notation={notation}
          onChange={answer => onChange({ ...column, notation: answer })}
        />
      )}
      {isIncluded && column.invalidRowIndexes.length > 0 && <InvalidValues column={column} rowTitles={rowTitles} />}
      {isChoosingType && (
        <PropertyTypeSheet
          currentType={type}
          onChange={newType => onChange(buildColumnDraft(column, newType))}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </Card>
  );
}

/** A card for each proposed property: its name and type, example values, its question and the values that do not fit. */
export function ColumnsPreview({ columns, rowTitles, onChange }: ColumnsPreviewProps): ReactElement {
  return (
    <View style={styles.cards}>
      {columns.map((column, index) => (
        <ColumnCard
          key={index}
          column={column}
          nameError={getColumnNameError(column, columns)}
          rowTitles={rowTitles}
          onChange={newColumn =>
            onChange(columns.map((other, otherIndex) => (otherIndex === index ? newColumn : other)))
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.sm, padding: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  toggleLabel: { marginLeft: 'auto' },
  examples: { paddingHorizontal: spacing.xs },
});
