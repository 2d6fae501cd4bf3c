import { destinationNames, destinations } from '../../constants/destinations';
import { INBOX_PAGE_ID } from '../../domain/pages/inbox';
import { createInbox } from '../../services/pages/createInbox';
import { createPage } from '../../services/pages/createPage';
import { activeRoute, openDestination, openPage, openScreen, replaceScreen } from '../navigator';
import type { AppRoutes } from '../routeTypes';
import { audioCommands } from './audioCommands';
import type { Command } from './commandTypes';
import { studyCommands } from './studyCommands';
import { surfacesCommands } from './surfacesCommands';
import { transferCommands } from './transferCommands';
import { writingCommands } from './writingCommands';

function openSearch(params: AppRoutes['Search']): void {
  const showScreen = activeRoute.getState().route?.name === 'Search' ? replaceScreen : openScreen;
  showScreen('Search', params);
}

const newPageCommand: Command = {
  id: 'page.create',
  title: 'New page',
  icon: 'plus',
  tone: 'neutral',
  group: 'General',
  keywords: 'create add note',
  shortcut: { key: 'n', modifiers: 'command' },
  acceptsQuery: true,
  async run({ workspace, query }) {
    openScreen('Page', { pageId: await createPage(workspace, { title: query }), isNew: true });
  },
};

const destinationCommands = destinationNames.map((name, index): Command => ({
  id: `destination.${name}`,
  title: destinations[name].label,
  icon: destinations[name].icon,
  group: 'Go to',
  shortcut: { key: String(index + 1), modifiers: 'command' },
  run: () => openDestination(name),
}));

/** The commands that are available on every screen. */
export const staticCommands: Command[] = [
  newPageCommand,
  {
    id: 'search.open',
    title: 'Search',
    icon: 'magnify',
    tone: 'neutral',
    group: 'General',
    shortcut: { key: 'k', modifiers: 'command' },
    run: () => openSearch(undefined),
  },
  {
    id: 'search.openPalette',
    title: 'Show all actions',
    icon: 'lightning-bolt-outline',
    tone: 'neutral',
    group: 'General',
    keywords: 'command palette',
    shortcut: { key: 'p', modifiers: 'commandShift' },
    run: () => openSearch({ filter: 'actions' }),
  },
  {
    id: 'chat.open',
    title: 'Ask your notes',
    icon: 'creation-outline',
    tone: 'violet',
    group: 'General',
    keywords: 'knowledge chat ai question',
    acceptsQuery: true,
    run: ({ query }) => openScreen('Chat', { question: query }),
  },
  ...destinationCommands,
  ...surfacesCommands,
  ...audioCommands,
  ...writingCommands,
  ...studyCommands,
  ...transferCommands,
  {
    id: 'inbox.open',
    title: 'Inbox',
    icon: 'inbox-outline',
    group: 'Go to',
    async run({ workspace }) {
      await createInbox(workspace);
      openPage(INBOX_PAGE_ID);
    },
  },
  {
    id: 'graph.open',
    title: 'Graph',
    icon: 'graph-outline',
    group: 'Go to',
    keywords: 'links map connections',
    run: () => openScreen('Graph'),
  },
  {
    id: 'synthesis.open',
    title: 'Synthesis',
    icon: 'set-merge',
    group: 'Go to',
    keywords: 'concept page knowledge gaps',
    run: () => openScreen('Synthesis'),
  },
  {
    id: 'roles.open',
    title: 'Roles',
    icon: 'drama-masks',
    group: 'Go to',
    keywords: 'ai persona',
    run: () => openScreen('Roles'),
  },
  {
    id: 'scanner.open',
    title: 'Scanner',
    icon: 'line-scan',
    group: 'Go to',
    keywords: 'camera paper document ocr',
    run: () => openScreen('Scanner'),
  },
  {
    id: 'pdfLibrary.open',
    title: 'PDF reader',
    icon: 'file-pdf-box',
    group: 'Go to',
    keywords: 'import paper document highlights',
    run: () => openScreen('PdfLibrary'),
  },
  {
    id: 'trash.open',
    title: 'Trash',
    icon: 'trash-can-outline',
    group: 'Go to',
    keywords: 'deleted restore',
    run: () => openScreen('Trash'),
  },
  {
    id: 'appearance.open',
    title: 'Appearance',
    icon: 'palette-outline',
    group: 'Go to',
    keywords: 'theme font dark light mode',
    run: () => openScreen('Appearance'),
  },
  {
    id: 'queue.open',
    title: 'Offline queue',
    icon: 'cloud-sync-outline',
    group: 'Go to',
    keywords: 'sync changes',
    run: () => openScreen('Queue'),
  },
];
