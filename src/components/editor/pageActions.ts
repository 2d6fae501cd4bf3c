import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import type { Editor } from '../../context/EditorContext';
import type { Page } from '../../domain/records/recordTypes';
import { openScreen } from '../../navigation/navigator';
import { sharePage } from '../../services/editor/sharePage';

export interface PageAction {
  title: string;
  icon: IconName;
  tone?: Tone;
  isAvailable?(page: Page): boolean;
  /** Runs after the page's text has been saved. */
  run(page: Page, editor: Editor): unknown;
}

export const shareAction: PageAction = {
  title: 'Share as Markdown',
  icon: 'export-variant',
  run: (page, { session }) => sharePage(session, page),
};

export const historyAction: PageAction = {
  title: 'Page history',
  icon: 'history',
  run: page => openScreen('PageHistory', { pageId: page.id }),
};

/** The editor's entries in the page menu and in the command palette. */
export const pageActions: PageAction[] = [historyAction];

export function listPageActions(page: Page): PageAction[] {
  return pageActions.filter(action => action.isAvailable?.(page) ?? true);
}

export function runPageAction(action: PageAction, page: Page, editor: Editor): void {
  editor.runCommand(async session => {
    await session.document.autosave.flush();
    await action.run(page, editor);
  });
}
