import { isTextual } from '../../domain/blocks/blockContent';
import type { EditorSession } from './EditorSession';
import { focusBlock } from './linkBinding';

/** Moves the caret to the end of the previous visible text block, or to the start of the next one. */
export function focusAdjacentBlock(session: EditorSession, direction: 'previous' | 'next'): void {
  const { rows, caret } = session.state.getState();
  const index = rows.findIndex(row => row.blockId === caret?.blockId);
  const candidateRows = direction === 'next' ? rows.slice(index + 1) : rows.slice(0, index).reverse();
  const row = candidateRows.find(({ blockId }) => isTextual(session.document.getBlock(blockId)?.type ?? 'divider'));
  if (row) focusBlock(session, row.blockId, direction === 'next' ? 0 : undefined);
}
