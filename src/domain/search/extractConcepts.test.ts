import { extractConcepts } from './extractConcepts';

it('does not make a topic of a variable in a formula', () => {
  const concepts = extractConcepts('If power is bought at price p, selling only breaks even above p / \\eta.');

  expect(concepts.filter(({ kind }) => kind === 'topic').map(({ label }) => label)).not.toContain('above p');
});

it('keeps a hyphenated word whole at the start of a topic', () => {
  const concepts = extractConcepts('Start from the price in Round-trip efficiency, then add wear.');

  expect(concepts.filter(({ kind }) => kind === 'topic').map(({ label }) => label)).toEqual(['round-trip efficiency']);
});
