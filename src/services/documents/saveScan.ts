import dayjs from 'dayjs';
import { buildBlockChanges, type BlockDraft } from '../../domain/blocks/blockDrafts';
import { buildParagraphDrafts } from '../../domain/blocks/buildParagraphDrafts';
import { splitParagraphs } from '../../domain/documents/paragraphs';
import type { RecordChange } from '../../domain/records/recordChanges';
import { importMedia } from '../media/importMedia';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';
import { getScanDraftStore, type ScanPage } from './ScanDraftStore';

const MAX_HEADING_LENGTH = 60;

function getChosenParagraphs({ text, cleanedText, usesCleanedText }: ScanPage): string[] {
  return splitParagraphs((usesCleanedText ? cleanedText : text) ?? '');
}

/** Returns the scan's first paragraph if it is short enough to be a heading, and the date otherwise. */
export function suggestScanTitle(pages: readonly ScanPage[], nowMs: number): string {
  const [heading] = pages.slice(0, 1).flatMap(getChosenParagraphs);
  const isHeading = heading !== undefined && heading.length <= MAX_HEADING_LENGTH && !heading.includes('\n');
  return isHeading ? heading : `Scan, ${dayjs(nowMs).format('MMM D, YYYY')}`;
}

/** Saves the draft as a page that has each image followed by its text, and returns the page's id. */
export async function saveScan(workspace: Workspace): Promise<string> {
  const draftStore = getScanDraftStore(workspace);
  const draft = await draftStore.readDraft();
  const title = draft.title.trim() || suggestScanTitle(draft.pages, workspace.platform.getTime());
  const page = await buildNewPage(workspace, { title, icon: 'line-scan' });

  const mediaChanges: RecordChange[] = [];
  const blocks: BlockDraft[] = [];
  for (const [index, scanPage] of draft.pages.entries()) {
    const name = `Scan page ${index + 1}.jpg`;
    const file = {
      path: draftStore.getImagePath(scanPage.croppedName ?? scanPage.photoName),
      name,
      mime: 'image/jpeg',
    };
    // The draft keeps its images until the commit has succeeded.
    const { media, change } = await importMedia(workspace, file, { pageId: page.id, keepsSource: true });
    mediaChanges.push(change);
    blocks.push({ type: 'image', mediaId: media.id, content: { text: '', fileName: name } });
    blocks.push(...buildParagraphDrafts(getChosenParagraphs(scanPage)));
  }

  await workspace.store.commitAction('scan.save', [page, ...mediaChanges, ...buildBlockChanges(page.id, blocks)]);
  await draftStore.clearDraft();
  return page.id;
}
