import { getBaseForm } from './filings';
import type { FilingDocument, FilingSection } from './marketTypes';

export interface OutlineSection {
  title: string;
  /** What the model is asked to report. */
  focus: string;
  /** The items to read, as `part.item`. Every section of the analysis reads a whole 8-K. */
  itemKeys: Record<'10-K' | '10-Q', string[]>;
}

const SUMMARY_TITLE = 'Summary';

export const filingOutline: OutlineSection[] = [
  {
    title: SUMMARY_TITLE,
    focus: 'the most important facts and events of the filing',
    itemKeys: { '10-K': ['I.1', 'II.7'], '10-Q': ['I.2'] },
  },
  {
    title: 'Business',
    focus: 'what the company sells, its segments, customers and countries, and any change to them',
    itemKeys: { '10-K': ['I.1', 'I.2'], '10-Q': ['I.2'] },
  },
  {
    title: 'Financial results',
    focus: 'revenue, margins, net income and earnings per share, with their periods, changes and causes',
    itemKeys: { '10-K': ['II.7', 'II.8'], '10-Q': ['I.1', 'I.2'] },
  },
  {
    title: 'Liquidity and capital',
    focus: 'cash, cash flow, debt, credit facilities, dividends and share repurchases',
    itemKeys: { '10-K': ['II.5', 'II.7', 'II.8'], '10-Q': ['I.1', 'I.2', 'II.2'] },
  },
  {
    title: 'Risks',
    focus: 'the risks that are specific to this company, new ones first',
    itemKeys: { '10-K': ['I.1A', 'I.1C', 'II.7A'], '10-Q': ['I.3', 'II.1A'] },
  },
  {
    title: 'Outlook',
    focus: 'what management expects, anticipates or plans, and any guidance',
    itemKeys: { '10-K': ['II.7'], '10-Q': ['I.2'] },
  },
  {
    title: 'Red flags and questions',
    focus:
      'lawsuits, investigations, control weaknesses, restatements, auditor or officer changes, and the questions that they raise',
    itemKeys: { '10-K': ['I.1B', 'I.3', 'II.8', 'II.9', 'II.9A'], '10-Q': ['I.1', 'I.4', 'II.1', 'II.3', 'II.5'] },
  },
];

/** Filers often replace these items with a reference to pages elsewhere in the document. */
const relocatableItemKeys = { '10-K': ['I.1', 'I.1A', 'II.7', 'II.8'], '10-Q': ['I.1', 'I.2'] };
const MAX_REFERENCE_LENGTH = 2000;
/** Relocated pages that follow one of the last items are parsed as part of it. */
const TRAILING_ITEMS = ['14', '15', '16'];
const MIN_ANNEX_LENGTH = 50_000;
/** A report with headings of its own can have dozens of sections. */
const MAX_LISTED_LABEL_COUNT = 8;

function getItemKey({ part, item }: FilingSection): string {
  return `${part}.${item}`;
}

function isAnnex({ item, text }: FilingSection): boolean {
  return item === '' || (TRAILING_ITEMS.includes(item) && text.length > MIN_ANNEX_LENGTH);
}

/** Returns the sections of the filing that `outlineSection` draws on, in document order. */
export function selectSourceSections(
  { filing, sections }: Pick<FilingDocument, 'filing' | 'sections'>,
  outlineSection: OutlineSection,
): FilingSection[] {
  const filledSections = sections.filter(section => section.text !== '');
  const form = getBaseForm(filing);
  if (form === '8-K') return filledSections;

  const itemKeys = outlineSection.itemKeys[form];
  const completeItemKeys = sections.filter(({ text }) => text.length > MAX_REFERENCE_LENGTH).map(getItemKey);
  const needsAnnexes = itemKeys.some(key => relocatableItemKeys[form].includes(key) && !completeItemKeys.includes(key));
  const selectedSections = filledSections.filter(
    section => itemKeys.includes(getItemKey(section)) || (needsAnnexes && isAnnex(section)),
  );
  if (selectedSections.length > 0) return selectedSections;
  // An amendment can consist of items that no section reads.
  return outlineSection.title === SUMMARY_TITLE ? filledSections : filledSections.filter(isAnnex);
}

/** Returns the labels of the `sections` that `citations` name, or of all of them when none is named. */
export function resolveCitedLabels(sections: readonly FilingSection[], citations: readonly string[]): string[] {
  const normalizeLabel = (label: string): string =>
    ` ${label
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, ' ')
      .trim()} `;
  const normalizedCitations = citations.map(normalizeLabel).filter(citation => citation.trim() !== '');
  const labels = [...new Set(sections.map(section => section.label))];
  const citedLabels = labels.filter(label =>
    // A model can omit the part, or add the item's title.
    normalizedCitations.some(
      citation => normalizeLabel(label).endsWith(citation) || citation.includes(normalizeLabel(label)),
    ),
  );
  return citedLabels.length > 0 ? citedLabels : labels;
}

export function formatLabelList(labels: readonly string[]): string {
  const omittedCount = labels.length - MAX_LISTED_LABEL_COUNT;
  const list = labels.slice(0, MAX_LISTED_LABEL_COUNT).join('; ');
  return omittedCount > 0 ? `${list}; and ${omittedCount} more` : list;
}
