import { isTextual } from '../../domain/blocks/blockContent';
import { mergeContent } from '../../domain/editor/contentEdits';
import { countChangedCharacters, diffText, widenToSelection, type TextChange } from '../../domain/editor/diffText';
import type { Caret, TextRange } from '../../domain/editor/editTypes';
import { joinBackward } from '../../domain/editor/splitAndJoin';
import { revertSmartPunctuation } from '../../domain/editor/typingRules';
import { getBlockText } from '../../domain/pages/pageText';
import { applyTextChange, type EnterHandler } from './applyTextChange';
import type { EditorSession } from './EditorSession';

/** Text that the native input held when the editor replaced it. */
interface ReplacedText {
  text: string;
  caretOffset: number;
  timeMs: number;
}

/** How long a native input may still report text from before a replacement. */
const REPLACEMENT_LAG_MS = 500;
/** How long after a deletion its Backspace key event may arrive. */
const KEY_EVENT_LAG_MS = 150;

/** Turns the events of a block's TextInput into edits, and absorbs the differences between keyboards. */
export class InputController {
  private replacedText: ReplacedText | null = null;
  private isDeletionExpected = false;
  private unmatchedDeletionTimeMs = -Infinity;

  constructor(
    private readonly session: EditorSession,
    private readonly handleEnter?: EnterHandler,
  ) {}

  handleChangeText(rowKey: string, text: string): void {
    const { session } = this;
    const caret = this.getCaret(rowKey);
    const block = session.getActiveBlock();
    if (!caret || !block) return this.applyLateText(rowKey, text);

    const source = getBlockText(block);
    const { change, inputCaretOffset } = this.resolveChange(source, text, caret);
    const isUnmatchedDeletion = change.insertedText === '' && !this.isDeletionExpected;
    this.unmatchedDeletionTimeMs = isUnmatchedDeletion ? this.getTime() : -Infinity;
    this.isDeletionExpected = false;

    if (countChangedCharacters(change) > 0) {
      applyTextChange(session, revertSmartPunctuation(block.type, source, change), this.handleEnter);
    }
    this.trackReplacement(text, inputCaretOffset);
  }

  handleSelectionChange(rowKey: string, { start, end }: TextRange): void {
    const caret = this.getCaret(rowKey);
    const block = this.session.getActiveBlock();
    if (!caret || !block) return;
    const isOfReplacedText =
      end > getBlockText(block).length || (start === end && end === this.getReplacedText()?.caretOffset);
    if (isOfReplacedText && end !== caret.end) return;
    this.session.state.setState({ caret: { blockId: block.id, start, end }, isCaretRequested: false });
  }

  /** Returns true when the key changed the blocks. Enter has no such handler, because it always arrives as text. */
  handleBackspace(rowKey: string): boolean {
    const { session } = this;
    const caret = this.getCaret(rowKey);
    const block = session.getActiveBlock();
    // Android can send the key event after the deletion, when the caret has already reached the start.
    const followsDeletion = this.getTime() - this.unmatchedDeletionTimeMs < KEY_EVENT_LAG_MS;
    this.unmatchedDeletionTimeMs = -Infinity;
    if (!caret || !block || followsDeletion) return false;
    this.isDeletionExpected = caret.end > 0;
    if (this.isDeletionExpected) return false;

    session.applyEdit(joinBackward(session.document.listBlocks(), block.id, session.state.getState().foldedIds));
    this.trackReplacement(getBlockText(block), 0);
    return true;
  }

  /**
   * A split, join or conversion replaces the input's text asynchronously. A key pressed before that reports the old
   * text plus the key, and only the key is new.
   */
  private resolveChange(source: string, text: string, caret: Caret): { change: TextChange; inputCaretOffset: number } {
    const change = diffText(source, text, caret.end);
    const replacedText = this.getReplacedText();
    if (replacedText && countChangedCharacters(change) > 1) {
      const { start, end, insertedText } = diffText(replacedText.text, text, replacedText.caretOffset);
      if (start === end && start === replacedText.caretOffset && insertedText.length < countChangedCharacters(change)) {
        return {
          change: { start: caret.start, end: caret.end, insertedText },
          inputCaretOffset: start + insertedText.length,
        };
      }
    }
    return {
      change: widenToSelection(source, text, change, caret),
      inputCaretOffset: change.start + change.insertedText.length,
    };
  }

  /** iOS applies a pending autocorrection when an input loses the focus, after the caret has moved on. */
  private applyLateText(rowKey: string, text: string): void {
    const { state, document } = this.session;
    const row = state.getState().rows.find(({ key }) => key === rowKey);
    const block = row && document.getBlock(row.blockId);
    if (block && isTextual(block.type)) this.session.applyTyping(mergeContent(block, { text }));
  }

  private trackReplacement(text: string, caretOffset: number): void {
    const block = this.session.getActiveBlock();
    this.replacedText = block && getBlockText(block) !== text ? { text, caretOffset, timeMs: this.getTime() } : null;
  }

  private getReplacedText(): ReplacedText | null {
    const { replacedText } = this;
    return replacedText && this.getTime() - replacedText.timeMs < REPLACEMENT_LAG_MS ? replacedText : null;
  }

  /** Returns the caret when it is in the row with `rowKey`. */
  private getCaret(rowKey: string): Caret | null {
    const { caret } = this.session.state.getState();
    return caret && this.session.getRowKey(caret.blockId) === rowKey ? caret : null;
  }

  private getTime(): number {
    return this.session.workspace.platform.getTime();
  }
}
