import { splitSentences } from './sentences';

it.each([
  ['a closing quotation mark', 'She said “stop.” We did.', ['She said “stop.”', 'We did.']],
  ['an abbreviation', 'Ask Dr. Lee. Why not?', ['Ask Dr. Lee.', 'Why not?']],
  ['a decimal point', 'It read 3.5 volts.', ['It read 3.5 volts.']],
  ['a line break', 'Results\n\nIt held.', ['Results', 'It held.']],
  ['no spaces', '电池失效了。我们再试。', ['电池失效了。', '我们再试。']],
])('splits text with %s into sentences', (_, text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});
