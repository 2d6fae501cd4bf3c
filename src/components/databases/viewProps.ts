import type { CellValue, DatabaseRow, DatabaseSchema } from '../../domain/databases/databaseTypes';
import type { ViewResult } from '../../domain/databases/views/viewResult';
import type { DatabaseView } from '../../domain/records/recordTypes';

/** The props that the table, the board and the calendar share. */
export interface ViewProps {
  schema: DatabaseSchema;
  view: DatabaseView;
  result: ViewResult;
  today: string;
  /** `groupValue` is the new row's value of the group property, such as a board column or a calendar day. */
  onAddRow(groupValue?: CellValue): void;
  onOpenRowMenu(row: DatabaseRow): void;
}
