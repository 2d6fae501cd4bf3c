import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { DatabaseRow, DatabaseSchema } from '../../domain/databases/databaseTypes';
import { findProperty, hasOptions } from '../../domain/databases/properties';
import { holdsOptionIds } from '../../domain/databases/values/convertValue';
import { applyRowChange } from '../../domain/databases/views/sortRows';
import {
  computeViewResult,
  updateViewResult,
  type ViewQuery,
  type ViewResult,
} from '../../domain/databases/views/viewResult';
import type { EntityRecord } from '../../domain/records/recordTypes';
import { listRows } from '../../storage/databases/rowRepository';
import { listViews, readSchema } from '../../storage/databases/schemaRepository';
import type { StoreEvent } from '../../storage/RecordStore';
import type { Workspace } from '../workspace/Workspace';
import { createOptionsForLateCells } from './options';

export interface DatabaseContent {
  schema: DatabaseSchema;
  /** Every row, in page order. */
  rows: readonly DatabaseRow[];
}

export interface DatabaseState {
  /** Null until the first read ends, and after a failed read. */
  content: DatabaseContent | null;
  error: unknown;
}

/** Above this count of changed rows, reading the whole database again is faster than moving each row. */
const MAX_INCREMENTAL_ROW_COUNT = 200;

/** One open database in memory. After an edit it reads only the changed rows and moves them within the shown view. */
export class DatabaseModel {
  readonly state = createStore<DatabaseState>(() => ({ content: null, error: null }));
  private readonly mutex = new Mutex();
  private rowsById = new Map<string, DatabaseRow>();
  private pendingEvents: StoreEvent[] = [];
  private shownView: { query: ViewQuery; result: ViewResult } | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly databaseId: string,
  ) {}

  /** Loads the database and follows changes until the returned function is called. */
  start(): () => void {
    void this.refresh();
    return this.workspace.store.subscribe(event => {
      this.pendingEvents.push(event);
      void this.refresh();
    });
  }

  /** Resolves when `state` reflects every committed change, or holds the error of a failed read. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.applyEvents(this.pendingEvents.splice(0));
      } catch (error) {
        if (this.workspace.closeSignal.aborted) return;
        this.workspace.platform.logError(`Reading database ${this.databaseId} failed`, error);
        this.state.setState({ content: null, error });
      }
    });
  }

  findRow(rowId: string): DatabaseRow | undefined {
    return this.rowsById.get(rowId);
  }

  /** Returns the same result for the same `query` object until a row changes. */
  getViewResult(query: ViewQuery): ViewResult {
    if (this.shownView?.query !== query) {
      this.shownView = { query, result: computeViewResult(this.state.getState().content?.rows ?? [], query) };
    }
    return this.shownView.result;
  }

  private async applyEvents(events: readonly StoreEvent[]): Promise<void> {
    const { content } = this.state.getState();
    if (!content) return this.loadContent();

    const changes = events.flatMap(event => event.records);
    const rowIds = [...new Set(changes.flatMap(change => this.listChangedRowIds(change)))];
    const needsFullRead =
      rowIds.length > MAX_INCREMENTAL_ROW_COUNT ||
      events.some(event => event.hasErasedRecords) ||
      changes.some(change => affectsProperties(change, content.schema));
    if (needsFullRead) return this.loadContent();

    const { database } = this.workspace;
    const hasViewChange = changes.some(
      ({ entity, record }) => entity === 'view' && record.databaseId === this.databaseId,
    );
    if (!hasViewChange && rowIds.length === 0) return;
    const schema = hasViewChange
      ? { ...content.schema, views: await listViews(database, this.databaseId) }
      : content.schema;
    const changedRows = await listRows(database, schema, rowIds);

    let { rows } = content;
    for (const rowId of rowIds) {
      const nextRow = changedRows.find(row => row.id === rowId);
      rows = this.replaceRow(rows, rowId, nextRow);
    }
    this.state.setState({ content: { schema, rows } });
  }

  private listChangedRowIds({ entity, record }: EntityRecord): string[] {
    if (entity === 'rowValue' && this.rowsById.has(record.rowPageId)) return [record.rowPageId];
    const isRowPage = entity === 'page' && (record.parentId === this.databaseId || this.rowsById.has(record.id));
    return isRowPage ? [record.id] : [];
  }

  private async loadContent(): Promise<void> {
    const schema = await readSchema(this.workspace.database, this.databaseId);
    const rows = await listRows(this.workspace.database, schema);
    this.rowsById = new Map(rows.map(row => [row.id, row]));
    this.shownView = null;
    this.state.setState({ content: { schema, rows }, error: null });
    await createOptionsForLateCells(this.workspace, schema);
  }

  private replaceRow(rows: readonly DatabaseRow[], rowId: string, nextRow?: DatabaseRow): readonly DatabaseRow[] {
    const previousRow = this.rowsById.get(rowId);
    if (nextRow) this.rowsById.set(rowId, nextRow);
    else this.rowsById.delete(rowId);

    if (this.shownView) {
      const { query, result } = this.shownView;
      this.shownView = { query, result: updateViewResult(result, { previousRow, nextRow }, query) };
    }
    return applyRowChange(rows, { previousRow, nextRow }, []);
  }
}

/** A select cell that holds text counts, because it can name an option that does not exist yet. */
function affectsProperties({ entity, record }: EntityRecord, { databaseId, properties }: DatabaseSchema): boolean {
  if (entity === 'property') return record.databaseId === databaseId;
  if (entity !== 'propertyOption' && entity !== 'rowValue') return false;
  const property = findProperty(properties, record.propertyId);
  if (!property) return false;
  if (entity === 'propertyOption') return true;
  return hasOptions(property.type) && record.value !== null && !holdsOptionIds(record, property);
}
