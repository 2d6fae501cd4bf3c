import { clamp, sumBy } from 'es-toolkit';
import type { PropertyDefinition, PropertyType } from '../../../domain/databases/databaseTypes';

export interface TableColumn {
  property: PropertyDefinition;
  width: number;
}

export interface TableLayout {
  titleWidth: number;
  columns: readonly TableColumn[];
  totalWidth: number;
  viewportWidth: number;
}

export const TABLE_ROW_HEIGHT = 48;

const ADD_COLUMN_WIDTH = 52;
const MAX_COLUMN_WIDTH = 220;
const TITLE_WIDTH_FRACTION = 0.44;
const MAX_SCROLLING_TITLE_WIDTH = 260;
/** An estimate for Inter at 13 points, with the padding of a cell and a badge. */
const CHARACTER_WIDTH = 7;
const LABEL_PADDING = 40;

const minimumWidths: Record<PropertyType, number> = {
  text: 190,
  number: 88,
  select: 88,
  multiSelect: 190,
  date: 120,
  checkbox: 64,
  url: 210,
};

function getColumnWidth({ name, type, options }: PropertyDefinition): number {
  const labels = type === 'select' ? [name, ...options.map(option => option.name)] : [name];
  const characterCount = Math.max(...labels.map(label => label.length));
  return clamp(characterCount * CHARACTER_WIDTH + LABEL_PADDING, minimumWidths[type], MAX_COLUMN_WIDTH);
}

/** Widths depend on the properties and never on the cells, so an edit cannot move a column. */
export function computeTableLayout(
  properties: readonly PropertyDefinition[],
  viewportWidth: number,
  fontScale: number,
): TableLayout {
  const scrollingTitleWidth = Math.min(Math.round(viewportWidth * TITLE_WIDTH_FRACTION), MAX_SCROLLING_TITLE_WIDTH);
  const columns = properties.map(property => ({
    property,
    width: Math.min(getColumnWidth(property) * clamp(fontScale, 1, 2), viewportWidth - scrollingTitleWidth),
  }));
  const columnsWidth = sumBy(columns, column => column.width) + ADD_COLUMN_WIDTH;
  const titleWidth = Math.max(scrollingTitleWidth, viewportWidth - columnsWidth);
  return { titleWidth, columns, viewportWidth, totalWidth: titleWidth + columnsWidth };
}

/** Returns the scroll positions at which a column starts at the pinned title, so that 148 is never cut to 48. */
export function listColumnOffsets({ columns }: TableLayout): number[] {
  return columns.map((_, index) => sumBy(columns.slice(0, index), column => column.width));
}

/** Returns the scroll position nearest to `scrollX` that shows a whole column beside the pinned title, or its start. */
export function getRevealingScrollX(layout: TableLayout, propertyId: string, scrollX: number): number {
  const { columns, titleWidth, viewportWidth } = layout;
  const index = columns.findIndex(({ property }) => property.id === propertyId);
  const startX = listColumnOffsets(layout)[index] ?? 0;
  const endX = startX + (columns[index]?.width ?? 0);
  return Math.min(startX, Math.max(scrollX, titleWidth + endX - viewportWidth));
}
