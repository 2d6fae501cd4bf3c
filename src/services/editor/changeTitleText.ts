import { upsertRecord } from '../../domain/records/recordChanges';
import type { Page } from '../../domain/records/recordTypes';
import { applyTextChange } from './applyTextChange';
import { startParagraph } from './blockCommands';
import type { EditorSession } from './EditorSession';

const MAX_TITLE_LENGTH = 1000;

/** Saves the first line of `text` as the title and returns it. After Enter or a paste, the remainder starts the page. */
export function changeTitleText(session: EditorSession, page: Page, text: string): string {
  const title = text.slice(0, MAX_TITLE_LENGTH).split('\n', 1)[0] ?? '';
  session.document.applyEdit({ blocks: [], changes: [upsertRecord('page', page.id, page, { title })] });
  if (title !== text) {
    startParagraph(session, 'start');
    const insertedText = text.slice(title.length).trimStart();
    if (insertedText !== '') applyTextChange(session, { start: 0, end: 0, insertedText });
    session.setCaret(session.state.getState().caret);
  }
  return title;
}
