import dayjs from 'dayjs';
import { pageThemes } from '../../src/constants/pageThemes';
import { buildBlockChanges, type BlockDraft } from '../../src/domain/blocks/blockDrafts';
import { createRecord, deleteRecord, updateRecord } from '../../src/domain/records/recordChanges';
import type { Device } from '../e2e/Device';
import { addMediaBlocks, liftBlock, openSeededPage } from '../e2e/editorSteps';
import { expect, test } from '../e2e/fixtures';
import { captureReadStates, captureScreen, captureScreenAtAllWidths, captureWhenShown } from './captureScreen';
import { blockRequests, captureSheet, closeSheet } from './shellSteps';

function buildDraft(
  type: BlockDraft['type'],
  text: string,
  { content, ...fields }: Partial<BlockDraft> = {},
): BlockDraft {
  return { type, content: { text, ...content }, ...fields };
}

async function openBatteryPage(device: Device) {
  const parent = await device.addPage({ title: 'Energy storage', icon: 'book-open-page-variant-outline' });
  const title = 'Solid-state batteries';
  const { pageId } = await device.addPage({
    title,
    icon: 'flask-outline',
    tags: ['energy/storage', 'thesis'],
    parentId: parent.pageId,
  });
  const child = await device.addPage({ title: 'Dendrite growth', parentId: pageId });
  await device.addPage({ title: 'Lab meeting', icon: 'account-voice' }, [
    { content: { text: `The results feed into [[${title}]].`, links: { [title]: pageId } } },
  ]);
  await device.commitChanges(
    buildBlockChanges(pageId, [
      buildDraft(
        'text',
        'A ceramic separator allows a lithium-metal anode, which raises **energy density**.[^1] The open problem is [[Dendrite growth]].',
        {
          content: { links: { 'Dendrite growth': child.pageId } },
          footnotes: [{ label: '1', text: 'Cell cost survey, page 4', sourceUrl: 'https://example.org/survey' }],
        },
      ),
      buildDraft('callout', 'Compare cells at the same stack pressure.'),
      buildDraft('h2', 'Next steps'),
      buildDraft('todo', 'Order separator samples', { checked: true }),
      buildDraft('todo', 'Check the cycle-life figures', { checked: false }),
      buildDraft('code', 'def get_retention(capacity, cycle):\n    return capacity[cycle] / capacity[0]', {
        content: { language: 'python' },
      }),
    ]),
  );
  await device.openDestination('Pages');
  await device.openScreen('Page', { pageId });
  await expect(device.getText('1 page links here')).toBeVisible();
}

test('page, toolbar and sheets', async ({ device }) => {
  await openBatteryPage(device);
  await captureScreenAtAllWidths(device, 'editor/page');
  await captureSheet(device, 'Page actions', 'editor/page-menu');
  await captureSheet(device, 'Edit tags', 'editor/tags');
  await captureSheet(device, '1 Cell cost survey,', 'editor/footnote');

  await device.getText('figures').click();
  await captureScreenAtAllWidths(device, 'editor/typing');
  await device.pressButton('Add a block');
  await captureWhenShown(device, 'Basics', 'editor/block-menu');
  await device.getField('Search blocks').fill('zeolite');
  await captureWhenShown(device, 'No such block', 'editor/block-menu-empty');
  await closeSheet(device);
  await captureSheet(device, 'Block actions', 'editor/block-actions');
  await captureSheet(device, 'Turn into', 'editor/turn-into');
  await captureSheet(device, 'Due date', 'editor/due-date');
  await device.pressButton('Formatting');
  await device.pressButton('Link to a page');
  await device.page.keyboard.type('De');
  await expect(device.getButton('Create “De”')).toBeVisible();
  await captureScreen(device, 'editor/link-suggestions');
  await device.page.getByLabel('Suggestions').getByText('Dendrite growth').click();
  await captureSheet(device, 'Web link', 'editor/web-link');
  await device.pressButton('Hide keyboard');

  await liftBlock(device, 'Next steps');
  await device.page.mouse.up();
  await captureScreen(device, 'editor/selection');
  await device.pressButton('Clear selection');
  await liftBlock(device, 'Order separator samples');
  await device.page.mouse.move(210, 350, { steps: 3 });
  await captureScreen(device, 'editor/drag');
});

test('typing aids', async ({ device }) => {
  const { keyboard } = device.page;
  await openBatteryPage(device);
  await captureSheet(device, 'Callout style:', 'editor/callout-style');
  await captureSheet(device, /Python/, 'editor/code-language');
  await device.getText('steps').click();
  await keyboard.type('\n/');
  await captureScreenAtAllWidths(device, 'editor/slash-menu');
  await keyboard.type('head');
  await captureScreen(device, 'editor/slash-menu-filtered');
  await device.pressButton('Heading 3');
  await keyboard.type('Reading #en');
  await captureWhenShown(device, /^energy$/, 'editor/tag-suggestions');
  await keyboard.press('Shift+Home');
  await captureWhenShown(device, 'Ground this', 'editor/text-selection');
  await device.pressButton('Footnote');
  await device.pressButton('Save');
  await captureWhenShown(device, 'Write a note or add a source.', 'editor/footnote-error');
  await closeSheet(device);
  await device.pressButton('Hide keyboard');
  await device.pressButton('Dendrite growth');
  await captureSheet(device, 'Energy storage /', 'editor/ancestors');
});

test('loading, failed reads and a failed save', async ({ device }) => {
  const { pageId } = await device.addPage({ title: 'Lab meeting' }, ['Repeat the run.']);
  await expect(device.getButton('Lab meeting')).toBeVisible();
  await captureReadStates(device, 'editor/page', () => device.openScreen('Page', { pageId }));
  await device.getText('run.').click();
  await device.setSwitch('Disk full', true);
  await device.page.keyboard.type(' Book the dry room.');
  await captureWhenShown(device, 'Not saved yet', 'editor/failed-save');
  await device.setSwitch('Disk full', false);
  await expect(device.getText('Not saved yet')).toBeHidden();
  await device.pressButton('Back');
  await captureReadStates(device, 'editor/blocks', () => device.openScreen('Page', { pageId }));
});

test('right-to-left and CJK text', async ({ device }) => {
  await openSeededPage(device, { title: 'ملاحظات عن تخزين الطاقة', tags: ['طاقة', '研究/电池'] }, [
    'يسمح الفاصل الخزفي باستخدام أنود من معدن الليثيوم، مما يرفع **كثافة الطاقة** في الخلية.',
    buildDraft('bullet', 'קיבולת התא אחרי ארבעים מחזורים'),
    buildDraft('todo', 'اطلب عينات الفاصل', { checked: false }),
    buildDraft('h2', '固态电池的下一步'),
    '陶瓷隔膜使锂金属负极成为可能，从而提高**能量密度**。リチウムの樹枝状結晶が課題です。',
    buildDraft('quote', '계면이 곧 소자이다.'),
  ]);
  await captureWhenShown(device, '계면이', 'editor/scripts');
});

test('every block kind', async ({ device }) => {
  const embedded = await device.addPage({ title: 'Grid economics' }, ['Weight is no concern for storage on the grid.']);
  const start = dayjs().add(1, 'day').hour(10).minute(30);
  await device.page.setViewportSize({ width: 390, height: 1850 });
  await openSeededPage(device, { title: '机器学习笔记 and a long title that wraps onto a second line' }, [
    buildDraft('h1', 'Heading 1'),
    buildDraft('h2', 'Heading 2'),
    buildDraft('h3', 'Heading 3'),
    buildDraft(
      'text',
      '**Bold**, *italic*, ~~struck~~, ==marked==, `code`, $\\sigma = \\frac{L}{RA}$, #energy/storage, [a link](https://example.org) and [[A missing page]], from $5 to $7.',
    ),
    buildDraft('text', 'ملاحظات عن تخزين الطاقة'),
    buildDraft('bullet', 'Sulfides'),
    buildDraft('numbered', 'Dry the powder', { indentLevel: 1 }),
    buildDraft('numbered', 'Press the pellet', { indentLevel: 1 }),
    buildDraft('todo', 'Send the draft outline', { dueDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD') }),
    buildDraft('toggle', 'Open questions'),
    buildDraft('text', 'Does pressure scale with area?', { indentLevel: 1 }),
    buildDraft('quote', 'The interface is the device.'),
    buildDraft('callout', 'Lithium reacts with water.', { content: { variant: 'warning' } }),
    { type: 'divider', content: {} },
    buildDraft('code', 'const cycles = 40; // measured', { content: { language: 'typescript' } }),
    buildDraft('math', 'E = E^0 - \\frac{RT}{nF} \\ln Q'),
    buildDraft('math', '\\frac{1}{'),
    {
      type: 'table',
      content: {
        rows: [
          ['Electrolyte', 'mS/cm', 'Stable'],
          ['Garnet', '1.0', 'Yes'],
          ['Sulfide', '**12**', 'No'],
        ],
      },
    },
    buildDraft('schedule', 'Supplier call', {
      content: { start: start.toISOString(), end: start.add(30, 'minute').toISOString(), isAllDay: false },
    }),
    buildDraft('embed', 'Grid economics', { content: { pageId: embedded.pageId } }),
    buildDraft('embed', 'How grid batteries earn money', { content: { url: 'https://example.org/grid' } }),
    buildDraft('aiSummary', 'Solid electrolytes raise **energy density**, but dendrites remain.'),
  ]);
  await expect(device.getText('AI summary')).toBeVisible();
  await device.getText('Garnet').click();
  await captureScreen(device, 'editor/kinds');
  await device.page.setViewportSize({ width: 390, height: 844 });
  await captureSheet(device, 'Supplier call', 'editor/schedule');
  await captureScreen(device, 'editor/scrolled');
  await captureSheet(device, 'Change embed', 'editor/embed');
  await device.getText('A missing page').click();
  await captureWhenShown(device, 'No page has this title yet.', 'editor/missing-link');
  await closeSheet(device);

  await device.page.setViewportSize({ width: 390, height: 1200 });
  await openSeededPage(device, { title: 'Media' });
  await addMediaBlocks(device);
  await device.pressButton('Hide keyboard');
  await captureScreen(device, 'editor/media-kinds');
  await device.page.setViewportSize({ width: 390, height: 844 });
  await device.pressButton('Continue writing');
  await device.pressButton('Block actions');
  await device.pressButton('Select blocks');
  await expect(device.getText('1 selected')).toBeVisible();
  await device.pressButton('Block actions');
  await device.pressButton('Select all');
  await expect(device.getText('5 selected')).toBeVisible();
  await device.pressButton('Block actions');
  await captureWhenShown(device, 'Turn into', 'editor/selection-actions');
  await device.pressButton('Turn into');
  await captureWhenShown(device, 'stay as they are', 'editor/turn-into-with-files');
});

test('blocks without content or an AI source', async ({ device }) => {
  const types = ['h2', 'todo', 'math', 'image', 'embed', 'aiSummary'] as const;
  await openSeededPage(
    device,
    { title: 'Draft' },
    types.map(type => buildDraft(type, '')),
  );
  await captureWhenShown(device, 'Set up AI', 'editor/empty-kinds');
});

test('empty page, conflict, history and trash', async ({ device }) => {
  await device.openScreen('Page', { pageId: 'missing' });
  await captureWhenShown(device, 'This page isn’t here', 'editor/missing');
  const emptyPage = await openSeededPage(device, {});
  await expect(device.getButton('Start writing')).toBeVisible();
  await captureScreen(device, 'editor/empty');
  await device.openScreen('PageHistory', { pageId: emptyPage.pageId });
  await captureWhenShown(device, 'Nothing to restore', 'editor/history-empty');

  const { pageId, blockIds } = await openSeededPage(device, { title: 'Lab meeting' }, [
    'Repeat the run.',
    'Book the dry room.',
  ]);
  const [editedId = '', deletedId = ''] = blockIds;
  await device.synchronize();
  await device.commitChanges([
    updateRecord('block', editedId, { content: { text: 'Repeat the run at 5 MPa.' } }),
    deleteRecord('block', deletedId),
    createRecord('blockConflict', {
      pageId,
      blockId: editedId,
      type: 'text',
      content: { text: 'Repeat the run on Friday.' },
      mediaId: null,
      editedAt: dayjs().subtract(5, 'minute').toISOString(),
    }),
  ]);
  await expect(device.getButton('Keep both')).toBeVisible();
  await captureScreenAtAllWidths(device, 'editor/conflict');

  const unblockRequests = await blockRequests(device, /revisions/);
  await device.openScreen('PageHistory', { pageId });
  await captureScreen(device, 'editor/history-loading');
  unblockRequests();
  await expect(device.getText(/^Edited$/)).toBeVisible();
  await captureScreenAtAllWidths(device, 'editor/history');
  await device
    .getText(/^Edited$/)
    .locator('../..')
    .getByRole('button', { name: 'Restore' })
    .click();
  await captureWhenShown(device, 'Restore this version', 'editor/history-restore');
  await closeSheet(device);
  await device.pressButton('Back');
  await device.setSwitch('Airplane mode', true);
  await device.openScreen('PageHistory', { pageId });
  await expect(device.getButton('Retry')).toBeVisible();
  await captureScreen(device, 'editor/history-offline');
  await device.pressButton('Back');

  await device.commitChanges([deleteRecord('page', pageId)]);
  await expect(device.getText('This page is in the trash.')).toBeVisible();
  await captureScreen(device, 'editor/trashed');
});

test('page themes', async ({ device }) => {
  await openBatteryPage(device);
  for (const [name, { label }] of Object.entries(pageThemes)) {
    await device.openScreen('Appearance');
    await device.page.getByRole('radio', { name: label }).click();
    await device.pressButton('Back');
    await expect(device.getButton('Page actions')).toBeVisible();
    await captureScreen(device, `editor/theme-${name}`);
  }
});
