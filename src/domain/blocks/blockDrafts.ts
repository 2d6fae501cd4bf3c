import { ORDER_STEP } from '../records/orderKeys';
import { createRecord, type RecordChange } from '../records/recordChanges';
import { createId, deriveId } from '../records/recordIds';
import type { Block, Footnote } from '../records/recordTypes';
import type { BlockBody } from './blockContent';

export type FootnoteBody = Pick<Footnote, 'text' | 'sourceUrl'>;
export type BlockFields = BlockBody & Partial<Pick<Block, 'indentLevel' | 'checked' | 'dueDate' | 'mediaId'>>;

/** A block that has no id or position yet. Drafts of one batch that use the same label share that footnote. */
export interface BlockDraft extends BlockFields {
  footnotes?: (FootnoteBody & { label: string })[];
}

interface IdentifiedDrafts {
  blocks: { id: string; fields: BlockFields }[];
  footnoteChanges: RecordChange[];
}

/** Gives each draft and footnote an id, and binds the footnote markers. An equal `idSeed` gives equal ids. */
export function identifyDrafts(pageId: string, drafts: readonly BlockDraft[], idSeed?: string): IdentifiedDrafts {
  const getId = (...key: string[]): string => (idSeed === undefined ? createId() : deriveId(idSeed, ...key));
  const changesByLabel = new Map<string, RecordChange>();

  const blocks = drafts.map(({ footnotes = [], ...fields }, index) => {
    const id = getId('block', String(index));
    if (footnotes.length === 0) return { id, fields };
    const bindings = footnotes.map(({ label, ...body }) => {
      const change =
        changesByLabel.get(label) ??
        createRecord('footnote', { ...body, blockId: id, pageId }, getId('footnote', label));
      changesByLabel.set(label, change);
      return [label, change.id];
    });
    return { id, fields: { ...fields, content: { ...fields.content, footnotes: Object.fromEntries(bindings) } } };
  });
  return { blocks, footnoteChanges: [...changesByLabel.values()] };
}

/** Returns the changes that create `drafts` on a page, in order, followed by their footnotes. */
export function buildBlockChanges(
  pageId: string,
  drafts: readonly BlockDraft[],
  { afterOrder = 0, idSeed }: { afterOrder?: number; idSeed?: string } = {},
): RecordChange[] {
  const { blocks, footnoteChanges } = identifyDrafts(pageId, drafts, idSeed);
  const blockChanges = blocks.map(({ id, fields }, index) =>
    createRecord('block', { ...fields, pageId, order: afterOrder + ORDER_STEP * (index + 1) }, id),
  );
  return [...blockChanges, ...footnoteChanges];
}
