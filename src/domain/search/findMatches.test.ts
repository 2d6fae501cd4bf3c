import { findMatchRanges } from './findMatches';
import { listQueryWords } from './matchExpressions';

it.each([
  ['dendri', 'Dendrite growth', ['Dendri']],
  ['resume', 'My résumé', ['résumé']],
  ['art', 'Start the art', ['art']],
  ['ende', 'Straße am Ende', ['Ende']],
  ['机器', '我喜欢机器学习', ['机器']],
  ['cell cells', '🔋 Cells', ['Cells']],
])('highlights %s in "%s"', (query, text, expectedMatches) => {
  const ranges = findMatchRanges(text, listQueryWords(query));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedMatches);
});
