import { createRecord } from '../../src/domain/records/recordChanges';
import { buildPageChanges } from '../support/records';
import type { Device } from './Device';
import { expect } from './fixtures';

type PageFixture = Parameters<typeof buildPageChanges>;

const pages: PageFixture[] = [
  [{ title: 'Energy storage', icon: 'book-open-page-variant-outline', tags: ['energy'] }, ['Thesis overview.']],
  [
    { title: 'Solid-state batteries', icon: 'flask-outline', tags: ['energy/storage', 'thesis'] },
    [
      'A ceramic separator allows a lithium metal anode, which raises energy density.',
      'Compare cells at the same stack pressure.',
      { type: 'todo', checked: true, content: { text: 'Order separator samples' } },
      { type: 'todo', checked: false, content: { text: 'Check the cycle-life figures' } },
    ],
  ],
  [
    { title: 'Dendrite growth', tags: ['energy/storage'] },
    ['Lithium filaments grow in the electrolyte at a low stack pressure.'],
  ],
  [{ title: 'Sulfide electrolytes', tags: ['thesis'] }, ['Sulfides conduct lithium ions well but need [[Dry rooms]].']],
  [{ title: 'Short circuits in garnet' }, ['Lithium filaments cross the electrolyte pellet as they grow.']],
  [
    { title: 'Grid economics', icon: 'chart-line', tags: ['energy/grid'] },
    ['Electricity prices and demand set the cost of storage.'],
  ],
  [{ title: 'Recycling', icon: 'sprout-outline' }, ['Cobalt and nickel can be recovered from used batteries.']],
  [
    { title: 'Lab meeting', icon: 'account-voice', tags: ['meetings'] },
    ['On the second run Maria Chen saw dendrites after 40 cycles.'],
  ],
  [
    { title: 'Cell cost survey', icon: 'file-pdf-box' },
    [{ content: { text: 'Prices rise with the stack pressure that prevents dendrites.', pdfPageNumber: 6 } }],
  ],
  [{ title: 'Buying a used car' }, ['Test drove two sedans and a truck at the dealer.']],
  [{ title: '机器学习笔记 and a very long title that has to be cut somewhere' }, ['我喜欢机器学习']],
  [{ title: 'ملاحظات عن الطاقة' }, ['تخزين الطاقة في البطاريات']],
];

const parentTitles: Record<string, string> = {
  'Solid-state batteries': 'Energy storage',
  'Dendrite growth': 'Solid-state batteries',
};

const links: [fromTitle: string, toTitle: string][] = [
  ['Solid-state batteries', 'Dendrite growth'],
  ['Solid-state batteries', 'Sulfide electrolytes'],
  ['Lab meeting', 'Solid-state batteries'],
  ['Grid economics', 'Solid-state batteries'],
  ['Grid economics', 'Recycling'],
  ['Grid economics', 'Cell cost survey'],
  ['Energy storage', 'Grid economics'],
  ['ملاحظات عن الطاقة', 'Energy storage'],
];

/** Adds twelve linked and tagged pages. Returns their ids by title. */
export async function addResearchNotebook(device: Device) {
  const pageIds: Record<string, string> = {};
  const pageChanges = pages.flatMap(([fields, blocks], order) => {
    const title = String(fields.title);
    const page = buildPageChanges({ ...fields, order, parentId: pageIds[String(parentTitles[title])] ?? null }, blocks);
    pageIds[title] = page.pageId;
    return page.changes;
  });
  const linkChanges = links.map(([fromTitle, toTitle], index) => {
    const content = { text: `More on this is in [[${toTitle}]].`, links: { [toTitle]: pageIds[toTitle] } };
    return createRecord('block', { pageId: String(pageIds[fromTitle]), order: 100 + index, type: 'text', content });
  });
  await device.commitChanges([...pageChanges, ...linkChanges]);
  return pageIds;
}

export async function waitForIndex(device: Device) {
  await device.openScreen('SearchSettings');
  await expect(device.getText('Up to date')).toBeVisible({ timeout: 60_000 });
  await device.pressButton('Back');
}
