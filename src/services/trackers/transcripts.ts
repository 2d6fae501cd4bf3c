import { buildCallTranscriptRequest, splitTranscript } from '../../api/marketApi';
import { getBlockPlainText } from '../../domain/blocks/blockText';
import { buildParagraphDrafts } from '../../domain/blocks/buildParagraphDrafts';
import { UserFacingError } from '../../domain/errors';
import { createId } from '../../domain/records/recordIds';
import { listFilledLines } from '../../domain/text/listFilledLines';
import type { CallReference, SecurityReference, Transcript } from '../../domain/trackers/marketTypes';
import type { PastedTranscript } from '../../domain/trackers/transcripts';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { TRANSCRIPT_TAG } from '../../storage/trackers/trackerRepository';
import type { Workspace } from '../workspace/Workspace';
import { readMarketDocument } from './marketData';
import { buildNotesSubpage } from './securityPages';

/** Saves the text as a page under the security's notes, where it syncs and can be searched and corrected. */
export async function savePastedTranscript(
  workspace: Workspace,
  security: SecurityReference,
  { title, text }: PastedTranscript,
): Promise<CallReference> {
  const pageId = createId();
  const blocks = buildParagraphDrafts(listFilledLines(text));
  const changes = await buildNotesSubpage(workspace, security, {
    pageId,
    blocks,
    title,
    icon: 'account-voice',
    tags: [TRANSCRIPT_TAG],
  });
  await workspace.store.commitAction('page.create', changes);
  return { security, documentId: pageId, title, isPasted: true };
}

export async function readTranscript(
  workspace: Workspace,
  { security, documentId, isPasted }: CallReference,
  signal?: AbortSignal,
): Promise<Transcript> {
  if (!isPasted)
    return (await readMarketDocument(workspace, buildCallTranscriptRequest(security, documentId), signal)).transcript;

  const text = (await listPageBlocks(workspace.database, documentId)).map(getBlockPlainText).join('\n').trim();
  if (text === '') throw new UserFacingError('The page of this transcript is empty or was deleted.');
  return splitTranscript(workspace.api, text, signal);
}
