import type { RecordChange } from '../records/recordChanges';
import type { Block } from '../records/recordTypes';

export interface TextRange {
  start: number;
  end: number;
}

/** The selection in the active block's source. */
export interface Caret extends TextRange {
  blockId: string;
}

/** The result of one editing operation. */
export interface Edit {
  /** The new state of each changed or inserted block. A deleted block is a tombstone. */
  blocks: Block[];
  /** Where editing continues. Null ends editing, and an absent value keeps the caret. */
  caret?: Caret | null;
  /** Changes to other records, committed in the same action. Undo does not revert them. */
  changes?: RecordChange[];
}

export function createCaret(blockId: string, offset: number): Caret {
  return { blockId, start: offset, end: offset };
}
