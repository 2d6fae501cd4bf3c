import { splitIntoSentences } from './transcriptLines';

it('interpolates the time of each sentence within its passage', () => {
  const passages = [
    { text: 'One one. Two two.', startSec: 10 },
    { text: 'Three.', startSec: 20 },
  ];

  expect(splitIntoSentences(passages, 60).map(line => line.startSec)).toEqual([10, 15, 20]);
});

it.each([
  ['Ask Dr. Rao about 2.5 MPa. Then stop.', ['Ask Dr. Rao about 2.5 MPa.', 'Then stop.']],
  ['电池失效了。明天重做。', ['电池失效了。', '明天重做。']],
  ['no punctuation\nnext utterance', ['no punctuation', 'next utterance']],
  [' \n', []],
])('splits %j into sentences', (text, expectedTexts) => {
  expect(splitIntoSentences([{ text, startSec: 0 }], 10).map(line => line.text)).toEqual(expectedTexts);
});
