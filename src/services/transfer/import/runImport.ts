import { buildBlockChanges } from '../../../domain/blocks/blockDrafts';
import { formatCalendarDay } from '../../../domain/dates/formatDates';
import { UserFacingError } from '../../../domain/errors';
import { getInitialSchedule } from '../../../domain/flashcards/scheduleReview';
import { ORDER_STEP } from '../../../domain/records/orderKeys';
import { createRecord } from '../../../domain/records/recordChanges';
import { formatCount } from '../../../domain/text/formatCount';
import { convertCardSide } from '../../../domain/transfer/cards/convertCardSide';
import { listDeckCards } from '../../../domain/transfer/cards/parseDeck';
import type { ImportPlan } from '../../../domain/transfer/importTypes';
import { countPlannedContent, getPlanError } from '../../../domain/transfer/planSummary';
import { findRecord } from '../../../storage/replica/recordQueries';
import { trashPage } from '../../pages/trash';
import type { Workspace } from '../../workspace/Workspace';
import { processInSlices, type TransferContext, type TransferReport } from '../TransferContext';
import { ChangeBatcher } from './ChangeBatcher';
import { buildAttachmentDraft, NoteConverter } from './NoteConverter';
import { PageImporter } from './PageImporter';

export interface ImportReport extends TransferReport {
  rootPageId: string;
  title: string;
}

/** Puts the attachments that no note refers to on one page, so that they are not lost. */
async function importUnusedAttachments(
  { rootPage, attachments }: ImportPlan,
  batcher: ChangeBatcher,
  converter: NoteConverter,
  context: TransferContext,
): Promise<void> {
  const unusedFiles = attachments.filter(file => !converter.attachmentsByFile.has(file));
  if (unusedFiles.length === 0) return;
  const order = ORDER_STEP * (rootPage.children.length + 1);
  const page = createRecord('page', { title: 'Other attachments', parentId: rootPage.id, order });
  await batcher.addChanges([page]);
  await processInSlices(context, 'Adding attachments', unusedFiles, async (file, index) => {
    const attachment = await converter.importAttachment(file);
    const drafts = attachment ? [buildAttachmentDraft(attachment)] : [];
    await batcher.addChanges(buildBlockChanges(page.id, drafts, { afterOrder: ORDER_STEP * index }));
  });
}

async function importCards(
  { platform }: Workspace,
  { rootPage, decks }: ImportPlan,
  batcher: ChangeBatcher,
  context: TransferContext,
): Promise<void> {
  const cards = decks.flatMap(deck => listDeckCards(deck).map(card => ({ ...card, isHtml: deck.isHtml })));
  if (cards.length === 0) return;
  const text = `This import added ${formatCount(cards.length, 'card')} to Flashcards. Deleting this page removes them.`;
  await batcher.addChanges(buildBlockChanges(rootPage.id, [{ type: 'callout', content: { text, variant: 'note' } }]));

  const nowMs = platform.getTime();
  const reviewState = getInitialSchedule(formatCalendarDay(nowMs));
  await processInSlices(context, 'Adding cards', cards, ({ front, back, deckName, isHtml }, index) => {
    const sides = { front: convertCardSide(front, isHtml), back: convertCardSide(back, isHtml) };
    const fields = { ...sides, ...reviewState, deckName, sourcePageId: rootPage.id, order: nowMs + index };
    return batcher.addChanges([createRecord('flashcard', fields)]);
  });
}

export async function trashImportedPages(workspace: Workspace, { rootPage }: ImportPlan): Promise<void> {
  const storedPage = await findRecord(workspace.database, 'page', rootPage.id);
  if (storedPage?.deletedAt === null) await trashPage(workspace, rootPage.id);
}

/** Creates everything in `plan` under one page. When it is cancelled or fails, that page moves to the trash. */
export async function runImport(
  workspace: Workspace,
  plan: ImportPlan,
  context: TransferContext = {},
): Promise<ImportReport> {
  const planError = getPlanError(plan);
  if (planError) throw new UserFacingError(planError);

  const { id: rootPageId, title } = plan.rootPage;
  const skippedFiles = [...plan.skippedFiles];
  const batcher = new ChangeBatcher(workspace.store, context.signal);
  const converter = new NoteConverter(workspace, plan, batcher, skippedFiles);
  const pageImporter = new PageImporter(workspace, plan, batcher, converter, skippedFiles);
  try {
    await processInSlices(context, 'Adding pages', plan.pages, page => pageImporter.importPage(page));
    await importUnusedAttachments(plan, batcher, converter, context);
    await importCards(workspace, plan, batcher, context);
    await batcher.commitBatch();
  } catch (error) {
    await trashImportedPages(workspace, plan);
    throw error;
  }

  const attachment = [...converter.attachmentsByFile.values()].filter(Boolean).length;
  return { rootPageId, title, skippedFiles, counts: { ...countPlannedContent(plan), attachment } };
}
