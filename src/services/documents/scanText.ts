import { generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts } from '../../agent/processInParts';
import { scanCleanupPrompt } from '../../agent/prompts/scanCleanupPrompt';
import { throwIfAborted } from '../../domain/async/abortSignals';
import { getAiClient } from '../ai/getAiClient';
import type { Workspace } from '../workspace/Workspace';
import { getScanDraftStore } from './ScanDraftStore';
import type { ScannerEngine } from './scanPages';
import type { TaskContext } from './TaskContext';

/** The answer is as long as the input, and the smallest model writes 1,024 tokens. */
const MAX_CLEANUP_PART_TOKENS = 800;

/** Runs OCR on each cropped page that has no text yet. */
export async function recognizeScanText(
  workspace: Workspace,
  engine: ScannerEngine,
  { signal, onProgress }: TaskContext,
): Promise<void> {
  const draftStore = getScanDraftStore(workspace);
  const { pages } = await draftStore.readDraft();
  for (const [index, { id, croppedName, text }] of pages.entries()) {
    if (croppedName === null || text !== null) continue;
    onProgress({ pageNumber: index + 1, pageCount: pages.length });
    const base64 = await workspace.platform.files.readBase64(draftStore.getImagePath(croppedName));
    throwIfAborted(signal);
    const paragraphs = await engine.call('recognizeParagraphs', base64);
    await draftStore.updatePage(id, { text: paragraphs.join('\n\n') });
  }
}

/** Adds the AI's correction beside each page's text. The user chooses which of the two is saved. */
export async function cleanScanText(workspace: Workspace, { signal, onProgress }: TaskContext): Promise<void> {
  const client = await getAiClient(workspace);
  const draftStore = getScanDraftStore(workspace);
  const { pages } = await draftStore.readDraft();
  for (const [index, { id, text, cleanedText }] of pages.entries()) {
    if (!text?.trim() || cleanedText !== null) continue;
    onProgress({ pageNumber: index + 1, pageCount: pages.length });
    const cleanedParts = await processInParts(
      client,
      text,
      part => generateText(client, scanCleanupPrompt, { scan: wrapAsData('scan', part.text) }, { signal }),
      { maxPartTokens: MAX_CLEANUP_PART_TOKENS },
    );
    await draftStore.updatePage(id, { cleanedText: cleanedParts.map(part => part.trim()).join('\n\n') });
  }
}

export function acceptAllCleanups(workspace: Workspace): Promise<void> {
  return getScanDraftStore(workspace).updatePages(pages =>
    pages.map(page => ({ ...page, usesCleanedText: page.cleanedText !== null })),
  );
}
