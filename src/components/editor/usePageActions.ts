import { compact } from 'es-toolkit';
import { createElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useEditor } from '../../context/EditorContext';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import type { Page } from '../../domain/records/recordTypes';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useLayout } from '../../hooks/core/useLayout';
import { openScreen, replaceScreen } from '../../navigation/navigator';
import { sharePage } from '../../services/editor/sharePage';
import { summarizePage } from '../../services/summary/summaryCommands';
import { openAiSettings } from '../ai/SetUpAi';
import { TranslatePageSheet } from '../translator/TranslatePageSheet';

export interface PageAction {
  title: string;
  icon: IconName;
  tone?: Tone;
  /** The label of the action's group in the page menu. */
  group?: string;
  /** Shows the action as a header button instead of in the page menu. */
  isInHeader?: boolean;
  run(): unknown;
}

const aiActionStyle = { tone: 'violet', group: 'AI' } as const;

/** The editor's actions for the header, the page menu and the command palette. Each saves the page before it runs. */
export function usePageActions(page: Page): PageAction[] {
  const { session, runCommand, openSheet } = useEditor();
  const { hasFixedSidebar } = useLayout();
  const { isConfigured } = useAiSource();
  const { workspace, pageId } = session;

  const actions: (PageAction | false)[] = [
    {
      title: 'Page history',
      icon: 'history',
      isInHeader: hasFixedSidebar,
      run: () => openScreen('PageHistory', { pageId }),
    },
    { title: 'Share as Markdown', icon: 'export-variant', isInHeader: true, run: () => sharePage(session, page) },
    {
      title: 'Export',
      icon: 'tray-arrow-up',
      run: () => openScreen('ImportExport', { exportFormat: 'markdown', pageId }),
    },
    { title: 'Show in graph', icon: 'graph-outline', run: () => openScreen('Graph', { pageId }) },
    page.isDatabase && { title: 'Show as database', icon: 'table', run: () => replaceScreen('Page', { pageId }) },
    !page.isDatabase &&
      pageId !== INBOX_PAGE_ID && {
        title: 'Convert to database',
        icon: 'table',
        run: () => openScreen('ConvertDatabase', { pageId }),
      },
    {
      title: 'Summarize',
      icon: 'creation-outline',
      ...aiActionStyle,
      run: isConfigured ? () => summarizePage(workspace, pageId) : openAiSettings,
    },
    { title: 'Ask about this page', icon: 'chat-outline', ...aiActionStyle, run: () => openScreen('Chat', { pageId }) },
    {
      title: 'Translate',
      icon: 'translate',
      ...aiActionStyle,
      run: isConfigured
        ? () => openSheet(onClose => createElement(TranslatePageSheet, { pageId, onClose }))
        : openAiSettings,
    },
    {
      title: 'Check the writing',
      icon: 'spellcheck',
      ...aiActionStyle,
      run: () => openScreen('PageCoach', { pageId }),
    },
    {
      title: 'Make flashcards',
      icon: 'cards-outline',
      ...aiActionStyle,
      run: () => openScreen('GenerateCards', { pageId }),
    },
  ];

  return compact(actions).map(action => ({
    ...action,
    run: () =>
      runCommand(async () => {
        await session.document.autosave.flush();
        await action.run();
      }),
  }));
}
