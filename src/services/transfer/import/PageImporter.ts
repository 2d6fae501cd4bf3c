import { buildBlockChanges, type BlockDraft } from '../../../domain/blocks/blockDrafts';
import { buildParagraphDrafts } from '../../../domain/blocks/buildParagraphDrafts';
import { planDatabase, type DatabasePlan } from '../../../domain/databases/columns/planDatabase';
import { ORDER_STEP } from '../../../domain/records/orderKeys';
import { createRecord, type RecordChange } from '../../../domain/records/recordChanges';
import type { NewRecordFields } from '../../../domain/records/recordDefaults';
import type { ImportPlan, PlannedPage, SkippedFile } from '../../../domain/transfer/importTypes';
import { isContainerPage } from '../../../domain/transfer/planPages';
import { getConfirmedColumns } from '../../../domain/transfer/planSummary';
import { buildRowMarkdown } from '../../../domain/transfer/tables/joinRows';
import { buildNewPage } from '../../pages/createPage';
import type { Workspace } from '../../workspace/Workspace';
import { runOrSkip } from '../TransferContext';
import type { ChangeBatcher } from './ChangeBatcher';
import type { NoteConverter } from './NoteConverter';

interface PagePosition {
  parent: PlannedPage;
  parentDatabase: DatabasePlan | undefined;
  order: number;
}

/** Creates the pages of one import. Call `importPage` for a parent before its children. */
export class PageImporter {
  private readonly pendingPositions = new Map<PlannedPage, PagePosition>();

  constructor(
    private readonly workspace: Workspace,
    private readonly plan: ImportPlan,
    private readonly batcher: ChangeBatcher,
    private readonly converter: NoteConverter,
    private readonly skippedFiles: SkippedFile[],
  ) {}

  /** A note that fails here still gets its page, because links and sub-pages already refer to it. */
  async importPage(page: PlannedPage): Promise<void> {
    const { id, note, table, rowIndex } = page;
    const position = this.pendingPositions.get(page);
    this.pendingPositions.delete(page);
    const database = table && planDatabase(id, getConfirmedColumns(this.plan, page));
    page.children.forEach((child, index) =>
      this.pendingPositions.set(child, { parent: page, parentDatabase: database, order: ORDER_STEP * (index + 1) }),
    );

    const drafts = await runOrSkip(note?.path ?? page.title, this.skippedFiles, () =>
      this.readDrafts(page, position?.parent),
    );
    const { tags = [], aliases = [] } = note ?? {};
    const rowChanges = rowIndex === undefined ? [] : position?.parentDatabase?.buildRowChanges(rowIndex, id);
    await this.batcher.addChanges([
      await this.buildPageChange(page, { tags, aliases }, position),
      ...(database?.schemaChanges ?? []),
      ...(rowChanges ?? []),
      ...buildBlockChanges(id, [...buildParagraphDrafts(table?.annotations ?? []), ...(drafts ?? [])]),
    ]);
  }

  private async buildPageChange(
    page: PlannedPage,
    noteFields: NewRecordFields<'page'>,
    position: PagePosition | undefined,
  ): Promise<RecordChange> {
    const containerIcon = page.children.length === 0 && this.plan.decks.length > 0 ? 'cards-outline' : 'folder-outline';
    const fields = {
      ...noteFields,
      title: page.title,
      isDatabase: page.table !== undefined,
      icon: isContainerPage(page) ? containerIcon : null,
      createdAt: this.workspace.store.getTimestamp(),
    };
    if (!position) return buildNewPage(this.workspace, fields, page.id);
    return createRecord('page', { ...fields, parentId: position.parent.id, order: position.order }, page.id);
  }

  private async readDrafts({ note, rowIndex }: PlannedPage, parent: PlannedPage | undefined): Promise<BlockDraft[]> {
    const markdown = (await note?.readMarkdown()) ?? '';
    const pageMarkdown =
      parent?.table && rowIndex !== undefined
        ? buildRowMarkdown(markdown, parent.table, getConfirmedColumns(this.plan, parent), rowIndex)
        : markdown;
    return this.converter.convertMarkdown(pageMarkdown, note?.path ?? '');
  }
}
