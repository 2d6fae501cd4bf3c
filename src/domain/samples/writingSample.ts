import { ORDER_STEP } from '../records/orderKeys';
import { createRecord, type RecordChange } from '../records/recordChanges';
import { researchSample } from './researchSample';
import { buildSamplePage, deriveSampleId, type SamplePart } from './samplePages';

const PROJECT_TITLE = 'The Long Night';

const PROJECT_MARKDOWN = `
> [!tip] This is a sample writing project. Open it in Writing to change its outline or draft the remaining chapters.

Each chapter becomes a page below this one. The facts come from the notes under [[Energy storage]].
`;

const FIRST_CHAPTER_MARKDOWN = `
At noon on a clear day in June, our town makes more electricity than it can use. The panels on the school, the depot and four hundred roofs are all at their best, and nearly everyone is somewhere else.

By seven the sun is low and the town has come home. Ovens heat, washing machines turn, and cars are plugged in for the morning. We want the most at just the hour when the roofs have the least to give.

The gap between those two moments is only a few hours wide, and everything in this briefing is a way across it. None of them is free. The question for the council is which one costs least for the hours that we need to cover.
`;

const SECOND_CHAPTER_MARKDOWN = `
The quickest answer arrives on a lorry. A battery needs a flat piece of ground and a connection to the grid, and it gives back close to nine tenths of what it takes in.

Its weakness is length. A battery that lasts eight hours is very nearly two batteries that last four, at very nearly twice the price. It is a good way to get through supper and an expensive way to get to breakfast.

When the quotes come in, we should compare the price of the whole installed system. The inverters, the cooling and the cable can cost as much as the cells themselves.
`;

const chapters = [
  {
    title: 'Noon and night',
    plan: 'Why solar power and demand peak at different hours.',
    markdown: FIRST_CHAPTER_MARKDOWN,
  },
  {
    title: 'The first four hours',
    plan: 'What batteries do well, and why longer ones cost so much.',
    markdown: SECOND_CHAPTER_MARKDOWN,
  },
  { title: 'A lake on a hill', plan: 'How pumped hydro works, and how much water one night takes.' },
  { title: 'What comes back out', plan: 'Round-trip efficiency, and the price gap that makes storage pay.' },
];

function buildWritingChanges(): RecordChange[] {
  const pageId = deriveSampleId(PROJECT_TITLE);
  const writtenPages = chapters.flatMap(({ title, markdown }, index) =>
    markdown ? { title, markdown, parentId: pageId, order: ORDER_STEP * (index + 1) } : [],
  );
  const project = createRecord(
    'writingProject',
    {
      pageId,
      brief: 'A briefing on the cheapest way to carry a solar-powered town through the night.',
      audience: 'Town councillors',
      tone: 'Plain and concrete',
      targetWordCount: 600,
      sourcePageIds: [researchSample.rootPageId],
      mode: 'balanced',
      stage: 'drafting',
      outline: chapters.map(({ title, plan }) => ({ id: deriveSampleId(title), title, plan })),
      chapterPageIds: writtenPages.map(({ title }) => deriveSampleId(title)),
    },
    deriveSampleId('writingProject'),
  );
  const projectPage = { title: PROJECT_TITLE, icon: 'feather', order: 3, markdown: PROJECT_MARKDOWN };
  return [...[projectPage, ...writtenPages].flatMap(buildSamplePage), project];
}

export const writingSample: SamplePart = {
  rootPageId: deriveSampleId(PROJECT_TITLE),
  buildChanges: buildWritingChanges,
};
