import dayjs from 'dayjs';
import { pageThemes } from '../../src/constants/pageThemes';
import { buildBlockChanges, type BlockDraft } from '../../src/domain/blocks/blockDrafts';
import { createRecord, deleteRecord, updateRecord } from '../../src/domain/records/recordChanges';
import type { Device } from '../e2e/Device';
import { addMediaBlocks, liftBlock, openSeededPage } from '../e2e/editorSteps';
import { expect, test } from '../e2e/fixtures';
import { captureScreen, captureScreenAtAllWidths } from './captureScreen';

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

async function captureSheet(device: Device, buttonName: string | RegExp, name: string) {
  await device.pressButton(buttonName);
  await expect(device.getButton(/^Close$/)).toBeInViewport();
  await captureScreen(device, `editor/${name}`);
  await device.pressButton(/^Close$/);
}

test('page, toolbar and sheets', async ({ device }) => {
  await openBatteryPage(device);
  await captureScreenAtAllWidths(device, 'editor/page');
  await captureSheet(device, 'Page actions', 'page-menu');
  await captureSheet(device, 'Edit tags', 'tags');
  await captureSheet(device, '1 Cell cost survey,', 'footnote');

  await device.getText('figures').click();
  await captureScreen(device, 'editor/typing');
  await captureSheet(device, 'Add a block', 'block-menu');
  await captureSheet(device, 'Turn into', 'turn-into');
  await captureSheet(device, 'Due date', 'due-date');
  await device.pressButton('Link to a page');
  await device.page.keyboard.type('De');
  await expect(device.getButton('Create “De”')).toBeVisible();
  await device.pressButton('Formatting');
  await captureScreen(device, 'editor/link-suggestions');
  await device.pressButton('Hide keyboard');

  await liftBlock(device, 'Next steps');
  await device.page.mouse.up();
  await captureScreen(device, 'editor/selection');
  await device.pressButton('Clear selection');
  await liftBlock(device, 'Order separator samples');
  await device.page.mouse.move(210, 350, { steps: 3 });
  await captureScreen(device, 'editor/drag');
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
  await captureSheet(device, 'Supplier call', 'schedule');
  await captureSheet(device, 'Change embed', 'embed');

  await device.page.setViewportSize({ width: 390, height: 1200 });
  await openSeededPage(device, { title: 'Media' });
  await addMediaBlocks(device);
  await device.pressButton('Hide keyboard');
  await captureScreen(device, 'editor/media-kinds');
});

test('empty page, conflict, history and trash', async ({ device }) => {
  await openSeededPage(device, {});
  await expect(device.getButton('Start writing')).toBeVisible();
  await captureScreen(device, 'editor/empty');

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
  await captureScreen(device, 'editor/conflict');

  await device.openScreen('PageHistory', { pageId });
  await expect(device.getText(/^Edited$/)).toBeVisible();
  await captureScreen(device, 'editor/history');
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
