import { buildBlockChanges, type BlockDraft } from '../blocks/blockDrafts';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { createRecord, type RecordChange } from '../records/recordChanges';
import { deriveId } from '../records/recordIds';
import type { Page } from '../records/recordTypes';

/** One tree of sample pages, with any records that belong to it. */
export interface SamplePart {
  rootPageId: string;
  /** Returns `createRecord` changes, parents first, whose ids are all derived. `today` is `YYYY-MM-DD`. */
  buildChanges(today: string): RecordChange[];
}

export interface SamplePage extends Partial<Pick<Page, 'parentId' | 'icon' | 'order' | 'tags' | 'isDatabase'>> {
  title: string;
  /** Each `[[Title]]` links to the sample page with that title. */
  markdown: string;
  /** Blocks that follow the Markdown, for kinds that it cannot express. */
  extraBlocks?: readonly BlockDraft[];
}

/** Returns the same id on every device. The key of a sample page is its original title. */
export function deriveSampleId(key: string): string {
  return deriveId('sample', key);
}

export function buildSamplePage({ markdown, extraBlocks = [], ...fields }: SamplePage): RecordChange[] {
  const pageId = deriveSampleId(fields.title);
  const drafts = parseMarkdown(markdown, { resolveLink: title => ({ id: deriveSampleId(title), title }) });
  return [
    createRecord('page', { ...fields, isSample: true }, pageId),
    ...buildBlockChanges(pageId, [...drafts, ...extraBlocks], { idSeed: pageId }),
  ];
}
