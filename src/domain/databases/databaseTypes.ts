import type { DatabaseView, Page, Property, PropertyOption, RowValue } from '../records/recordTypes';

export type PropertyType = Property['type'];

/** A select holds an option id, a multi-select a list of option ids, and a date `YYYY-MM-DD`. Null is an empty cell. */
export type CellValue = RowValue['value'];

export type StoredValue = Pick<RowValue, 'value' | 'valueType'>;

export type SelectOption = Pick<PropertyOption, 'id' | 'name' | 'color' | 'order'>;

export interface PropertyDefinition extends Pick<Property, 'id' | 'name' | 'type' | 'order'> {
  /** In display order. A property keeps its options after a type change, so that late values can be converted. */
  options: readonly SelectOption[];
}

export interface DatabaseSchema {
  databaseId: string;
  /** In display order, without the title. */
  properties: readonly PropertyDefinition[];
  views: readonly DatabaseView[];
}

/** Orders cells of one property with `<`. Null is an empty cell. */
export type SortKey = string | number | null;

export type RowPage = Pick<Page, 'id' | 'title' | 'order'>;

export interface StoredRow extends RowPage {
  storedValues: Record<string, StoredValue>;
}

/** `values` and `sortKeys` are keyed by property id, and include the title. */
export interface DatabaseRow extends RowPage {
  values: Record<string, CellValue>;
  sortKeys: Record<string, SortKey>;
  /** The text of each value that an offline device wrote for an earlier type, and that does not convert. */
  unconvertedTexts?: Record<string, string>;
}

/** A row before and after a change. A new row has no `previousRow`, and a removed row has no `nextRow`. */
export interface RowChange {
  previousRow?: DatabaseRow;
  nextRow?: DatabaseRow;
}

export type ViewKind = DatabaseView['kind'];
export type ViewFilter = DatabaseView['filters'][number];
export type ViewSort = DatabaseView['sorts'][number];
export type ViewAggregate = DatabaseView['aggregates'][number];
export type ViewSettings = Partial<Omit<DatabaseView, 'id' | 'updatedAt' | 'deletedAt' | 'databaseId'>>;
