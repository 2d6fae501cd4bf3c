import { parseTranscript } from './parseTranscript';

const segments = [
  { speaker: 'Ana', startTime: 1.5, body: 'Salt & ions.' },
  { speaker: 'Ana', startTime: 3605, body: 'Goodbye.' },
];

it.each([
  [
    'text/vtt',
    'WEBVTT\n\nNOTE draft\n\n00:01.500 --> 00:04.000 line:0\n<v Ana>Salt &amp; ions.\n\n01:00:05.000 --> 01:00:06.000\n<v Ana>Goodbye.',
  ],
  [
    'application/x-subrip',
    '1\r\n00:00:01,500 --> 00:00:04,000\r\nAna: Salt\r\n& ions.\r\n\r\n2\r\n01:00:05,000 --> 01:00:06,000\r\n<i>Goodbye.</i>\r\n',
  ],
  ['application/json', `\uFEFF${JSON.stringify({ segments })}`],
  ['text/html', '<cite>Ana:</cite><time>0:01.5</time><p>Salt &amp; ions.</p><time>1:00:05</time><p>Goodbye.</p>'],
])('reads the speakers and times of %s', (mime, content) => {
  expect(parseTranscript(content, mime, null)).toEqual({
    hasExactTimes: true,
    lines: [
      { text: 'Ana: Salt & ions.', startSec: 1.5 },
      { text: 'Goodbye.', startSec: 3605 },
    ],
  });
});

it('spreads text without times over the duration of the episode', () => {
  expect(parseTranscript('One one.\nTwo two.', 'text/plain', 600)).toMatchObject({
    hasExactTimes: false,
    lines: [{ startSec: 0 }, { startSec: 300 }],
  });
});
