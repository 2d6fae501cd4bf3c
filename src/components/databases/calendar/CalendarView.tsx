import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Colors } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { getCellValue } from '../../../domain/databases/buildRow';
import type { DatabaseRow, PropertyDefinition, SelectOption } from '../../../domain/databases/databaseTypes';
import { getOptionTone, listSelectedOptions } from '../../../domain/databases/options';
import { listGroupRows } from '../../../domain/databases/views/viewLayouts';
import type { RowGroup } from '../../../domain/databases/views/viewResult';
import { listVisibleProperties } from '../../../domain/databases/views/viewSettings';
import { getPageTitle } from '../../../domain/pages/pageText';
import { formatCount } from '../../../domain/text/formatCount';
import { openPage } from '../../../navigation/navigator';
import {
  Badge,
  CardListItem,
  Chip,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  GroupLabel,
  Icon,
  IconButton,
  ListRow,
} from '../../common';
import { AddItemRow, PLAIN_ICON_INSET } from '../AddItemRow';
import type { ViewProps } from '../viewProps';
import type { DayMarking } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

const MAX_DOT_COUNT = 3;

function findRowOption(row: DatabaseRow, property: PropertyDefinition | undefined): SelectOption | undefined {
  return property && listSelectedOptions(getCellValue(row, property.id), property.options)[0];
}

function buildMarkings(
  groups: readonly RowGroup[],
  colorProperty: PropertyDefinition | undefined,
  colors: Colors,
): Record<string, DayMarking> {
  const markings: Record<string, DayMarking> = {};
  for (const { value: day, rows } of groups) {
    if (typeof day !== 'string') continue;
    const options = rows.slice(0, MAX_DOT_COUNT).map(row => findRowOption(row, colorProperty));
    markings[day] = {
      dots: options.map(option => ({ color: colors[option ? getOptionTone(option) : 'primary'] })),
      accessibilityLabel: formatCount(rows.length, 'row'),
    };
  }
  return markings;
}

export function CalendarView({ schema, view, result, today, onAddRow, onOpenRowMenu }: ViewProps): ReactElement {
  const colors = useColors();
  /** Null lists the rows without a date. */
  const [selectedDay, setSelectedDay] = useState<string | null>(today);
  const colorProperty = listVisibleProperties(view, schema.properties).find(({ type }) => type === 'select');
  const markings = useMemo(
    () => buildMarkings(result.groups, colorProperty, colors),
    [result.groups, colorProperty, colors],
  );
  const rows = listGroupRows(result.groups, selectedDay);
  const undatedCount = listGroupRows(result.groups, null).length;
  const itemProps = { itemCount: rows.length + 1, dividerInset: PLAIN_ICON_INSET };

  const header = (
    <View style={styles.header}>
      <MonthCalendar selectedDay={selectedDay} today={today} markings={markings} onSelect={setSelectedDay} />
      <View style={styles.dayTitle}>
        <GroupLabel>{selectedDay ? dayjs(selectedDay).format('dddd, D MMMM') : 'Rows without a date'}</GroupLabel>
        {(undatedCount > 0 || selectedDay === null) && (
          <Chip
            label={`No date · ${undatedCount}`}
            isSelected={selectedDay === null}
            onPress={() => setSelectedDay(selectedDay === null ? today : null)}
          />
        )}
      </View>
    </View>
  );
  const footer = (
    <CardListItem {...itemProps} index={rows.length}>
      <AddItemRow
        label={selectedDay ? 'Add on this day' : 'Add without a date'}
        onPress={() => onAddRow(selectedDay)}
      />
    </CardListItem>
  );

  function renderRow({ item: row, index }: { item: DatabaseRow; index: number }): ReactElement {
    const title = getPageTitle(row);
    const option = findRowOption(row, colorProperty);
    return (
      <CardListItem {...itemProps} index={index}>
        <ListRow
          title={title}
          leading={<Icon name="file-document-outline" />}
          trailing={
            option && (
              <View style={styles.badge}>
                <Badge label={option.name} tone={getOptionTone(option)} />
              </View>
            )
          }
          control={
            <IconButton
              icon="dots-horizontal"
              label={`Actions for ${title}`}
              size={20}
              color="textSecondary"
              onPress={() => onOpenRowMenu(row)}
            />
          }
          onPress={() => openPage(row.id)}
          onLongPress={() => onOpenRowMenu(row)}
        />
      </CardListItem>
    );
  }

  return (
    <>
      <View style={styles.column}>
        <FlashList
          data={rows}
          keyExtractor={row => row.id}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
        />
      </View>
      <FloatingButton label="Add row" onPress={() => onAddRow(selectedDay)} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { marginHorizontal: -spacing.gutter },
  dayTitle: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  badge: { maxWidth: '40%', marginRight: -spacing.md },
  listContent: { paddingHorizontal: spacing.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
