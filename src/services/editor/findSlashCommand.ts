import type { TextRange } from '../../domain/editor/editTypes';
import { getBlockText } from '../../domain/pages/pageText';
import type { EditorSession } from './EditorSession';

/** Returns the range from the typed "/" to the caret, and the text after the "/". A space after the "/" makes it prose. */
export function findSlashCommand(session: EditorSession): (TextRange & { query: string }) | undefined {
  const { caret, slashOffset } = session.state.getState();
  const block = session.getActiveBlock();
  if (!block || !caret || caret.start !== caret.end || slashOffset === null) return undefined;
  const command = getBlockText(block).slice(slashOffset, caret.end);
  return /^\/(?!\s)/.test(command) ? { start: slashOffset, end: caret.end, query: command.slice(1) } : undefined;
}
