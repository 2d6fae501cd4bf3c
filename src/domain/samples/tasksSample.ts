import { buildColumnDraft } from '../databases/columns/columnDrafts';
import { derivePropertyId, planDatabase } from '../databases/columns/planDatabase';
import type { PropertyType } from '../databases/databaseTypes';
import { addDays } from '../dates/addDays';
import { ORDER_STEP } from '../records/orderKeys';
import type { RecordChange } from '../records/recordChanges';
import { buildSamplePage, deriveSampleId, type SamplePart } from './samplePages';

interface SampleTask {
  title: string;
  status?: 'Todo' | 'Doing' | 'Done';
  /** Days from today. */
  dueOffset?: number;
  hours?: number;
  topics: string;
  isUrgent?: boolean;
  link?: string;
  note?: string;
  markdown: string;
}

export const TASKS_TITLE = 'Tasks';

/** Options are ordered by first appearance, so the first three tasks set the order of the board's columns. */
const tasks: SampleTask[] = [
  {
    title: 'Draft the briefing',
    status: 'Todo',
    dueOffset: 5,
    hours: 12,
    topics: 'Writing',
    isUrgent: true,
    note: 'Two pages at most',
    markdown: 'Open with the answer from [[Energy storage]], then give one paragraph to each technology.',
  },
  {
    title: 'Compare cell types',
    status: 'Doing',
    dueOffset: 0,
    hours: 4,
    topics: 'Batteries',
    isUrgent: true,
    link: 'https://en.wikipedia.org/wiki/Lithium_iron_phosphate_battery',
    markdown: 'Extend the table in [[Lithium-ion batteries]] with a column for sodium-ion.',
  },
  {
    title: 'Size a reservoir',
    status: 'Done',
    dueOffset: -4,
    hours: 2.5,
    topics: 'Hydro',
    note: 'About ten hectares',
    markdown: 'The calculation is in [[Pumped hydro]].',
  },
  {
    title: 'Build the cost model',
    status: 'Doing',
    dueOffset: 2,
    hours: 16,
    topics: 'Economics, Batteries',
    note: 'Needs hourly prices',
    markdown: 'Start from the break-even price in [[Round-trip efficiency]], then add wear and financing.',
  },
  {
    title: 'Agree on the scope',
    status: 'Done',
    dueOffset: -7,
    hours: 1,
    topics: 'Writing',
    markdown: 'Storage for one night. Seasonal storage is a separate question.',
  },
  {
    title: 'Visit a hydro plant',
    status: 'Todo',
    dueOffset: 9,
    hours: 8,
    topics: 'Hydro',
    link: 'https://en.wikipedia.org/wiki/Pumped-storage_hydroelectricity',
    markdown: '- [ ] Ask how often they pump at midday now\n- [ ] Ask how long the permits took',
  },
  {
    title: 'Check the figures',
    status: 'Todo',
    dueOffset: 5,
    hours: 3,
    topics: 'Economics',
    markdown: 'Every number in the briefing needs a source or a calculation.',
  },
  {
    title: 'Look at hydrogen',
    topics: 'Economics',
    note: 'If there is time',
    markdown: 'It loses most of the energy, but a salt cavern is a very cheap tank.',
  },
];

function buildTaskChanges(today: string): RecordChange[] {
  const databaseId = deriveSampleId(TASKS_TITLE);
  const getPropertyId = (name: string): string => derivePropertyId(databaseId, name);
  const columns: [name: string, type: PropertyType, getValue: (task: SampleTask) => unknown][] = [
    ['Status', 'select', task => task.status],
    ['Hours', 'number', task => task.hours],
    ['Due', 'date', task => (task.dueOffset === undefined ? '' : addDays(today, task.dueOffset))],
    ['Topics', 'multiSelect', task => task.topics],
    ['Urgent', 'checkbox', task => task.isUrgent],
    ['Link', 'url', task => task.link],
    ['Note', 'text', task => task.note],
  ];
  const sorts = [{ propertyId: getPropertyId('Due'), dir: 'asc' as const }];
  const plan = planDatabase(
    databaseId,
    columns.map(([name, type, getValue]) =>
      buildColumnDraft({ name, texts: tasks.map(task => String(getValue(task) ?? '')) }, type),
    ),
    {
      table: { sorts, aggregates: [{ propertyId: getPropertyId('Hours'), operation: 'sum' }] },
      board: {
        groupBy: getPropertyId('Status'),
        hiddenPropertyIds: ['Hours', 'Link', 'Note'].map(getPropertyId),
      },
      calendar: { datePropertyId: getPropertyId('Due') },
    },
  );

  return [
    ...buildSamplePage({
      title: TASKS_TITLE,
      icon: 'checkbox-marked-outline',
      order: 2,
      isDatabase: true,
      markdown: 'The work behind the [[Energy storage]] briefing.',
    }),
    ...plan.schemaChanges,
    ...tasks.flatMap(({ title, markdown }, rowIndex) => [
      ...buildSamplePage({ title, markdown, parentId: databaseId, order: ORDER_STEP * (rowIndex + 1) }),
      ...plan.buildRowChanges(rowIndex, deriveSampleId(title)),
    ]),
  ];
}

export const tasksSample: SamplePart = { rootPageId: deriveSampleId(TASKS_TITLE), buildChanges: buildTaskChanges };
