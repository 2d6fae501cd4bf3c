import { pick } from 'es-toolkit';
import type { Block } from '../records/recordTypes';
import { listChangedFields, type BlockChange } from './blockFields';
import { markDeleted } from './contentEdits';
import type { Caret, Edit } from './editTypes';

interface UndoEntry {
  changes: BlockChange[];
  caretBefore: Caret | null;
  caretAfter: Caret | null;
  /** The time of the last keystroke, or null when the entry is not typing. */
  typedAtMs: number | null;
}

const MAX_ENTRY_COUNT = 200;
const TYPING_PAUSE_MS = 1000;

function continuesTyping(earlier: UndoEntry, later: UndoEntry): boolean {
  if (earlier.typedAtMs === null || later.typedAtMs === null) return false;
  const isSameBlock = earlier.changes[0]?.after.id === later.changes[0]?.after.id;
  return isSameBlock && later.typedAtMs - earlier.typedAtMs < TYPING_PAUSE_MS;
}

function invertEntry({ changes, caretBefore, caretAfter }: UndoEntry): UndoEntry {
  return {
    changes: changes.map(({ before, after }) => ({ before: after, after: before ?? markDeleted(after) })),
    caretBefore: caretAfter,
    caretAfter: caretBefore,
    typedAtMs: null,
  };
}

/** Undo and redo. Each writes only the fields that its edit changed, so another device's tick or move stays. */
export class UndoHistory {
  private undoEntries: UndoEntry[] = [];
  private redoEntries: UndoEntry[] = [];

  constructor(private readonly getBlock: (blockId: string) => Block | undefined) {}

  getAvailability(): { canUndo: boolean; canRedo: boolean } {
    return { canUndo: this.undoEntries.length > 0, canRedo: this.redoEntries.length > 0 };
  }

  /** Keystrokes in one block form one entry until the user pauses. */
  addEntry(entry: UndoEntry): void {
    this.redoEntries = [];
    const previous = this.undoEntries.at(-1);
    if (previous && continuesTyping(previous, entry)) {
      previous.changes = entry.changes.map(({ after }) => ({ before: previous.changes[0]?.before, after }));
      previous.caretAfter = entry.caretAfter;
      previous.typedAtMs = entry.typedAtMs;
    } else {
      this.undoEntries = [...this.undoEntries, entry].slice(-MAX_ENTRY_COUNT);
    }
  }

  takeUndoEdit(): Edit | null {
    return this.transferEntry(this.undoEntries, this.redoEntries);
  }

  takeRedoEdit(): Edit | null {
    return this.transferEntry(this.redoEntries, this.undoEntries);
  }

  /** Clears the history when it involves `blockId`, so that undo cannot replace content written elsewhere. */
  invalidateBlock(blockId: string): void {
    const entries = [...this.undoEntries, ...this.redoEntries];
    if (!entries.some(entry => entry.changes.some(({ after }) => after.id === blockId))) return;
    this.undoEntries = [];
    this.redoEntries = [];
  }

  private transferEntry(source: UndoEntry[], destination: UndoEntry[]): Edit | null {
    const entry = source.pop();
    if (!entry) return null;
    const inverse = invertEntry(entry);
    destination.push(inverse);
    const blocks = inverse.changes.map(change => ({
      ...(this.getBlock(change.after.id) ?? change.after),
      ...pick(change.after, listChangedFields(change)),
    }));
    return { blocks, caret: inverse.caretAfter };
  }
}
