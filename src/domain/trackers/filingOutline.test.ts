import { buildFilingDocument } from '../../../test/support/market';
import { filingOutline, resolveCitedLabels, selectSourceSections } from './filingOutline';

const FULL_TEXT = 'x'.repeat(60_000);

function selectItems(sectionTitle: string, ...filing: Parameters<typeof buildFilingDocument>) {
  return filingOutline
    .filter(({ title }) => title === sectionTitle)
    .flatMap(outlineSection => selectSourceSections(buildFilingDocument(...filing), outlineSection))
    .map(section => section.label);
}

it('reads the financial statements of a 10-Q, and not the legal proceedings that share their item number', () => {
  expect(selectItems('Financial results', '10-Q', { 'I.1': FULL_TEXT, 'II.1': FULL_TEXT })).toEqual(['Part I, Item 1']);
});

it('reads the pages after Item 15 when Item 8 only refers to them', () => {
  const texts = { 'II.7': FULL_TEXT, 'II.8': 'See Item 15.', 'IV.15': FULL_TEXT };

  expect(selectItems('Financial results', '10-K', texts)).toContain('Part IV, Item 15');
});

it('skips a long exhibit list when Item 8 is complete', () => {
  const texts = { 'II.7': FULL_TEXT, 'II.8': FULL_TEXT, 'IV.15': FULL_TEXT };

  expect(selectItems('Financial results', '10-K', texts)).not.toContain('Part IV, Item 15');
});

it('summarizes an amendment that has only Part III', () => {
  expect(selectItems('Summary', '10-K/A', { 'III.11': 'Pay rose.' })).toEqual(['Part III, Item 11']);
});

it.each([
  ['Item 1A', ['Part I, Item 1A']],
  ['[Part I, Item 1] Business', ['Part I, Item 1']],
  ['Item 99', ['Part I, Item 1', 'Part I, Item 1A']],
])('resolves the citation "%s" to items that were read', (citation, expectedLabels) => {
  const { sections } = buildFilingDocument('10-K', { 'I.1': 'a', 'I.1A': 'b' });

  expect(resolveCitedLabels(sections, [citation])).toEqual(expectedLabels);
});
