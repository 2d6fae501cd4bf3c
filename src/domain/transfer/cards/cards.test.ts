import { convertCardSide } from './convertCardSide';
import { listDeckCards, parseDeck } from './parseDeck';

describe('parseDeck', () => {
  it.each([
    ['Anki headers', '#separator:tab\n#html:false\nchat\tcat'],
    ['a named separator', '#separator:Semicolon\n#columns:Front;Back\nchat;cat'],
    [
      'metadata columns',
      '#separator:tab\n#guid column:1\n#notetype column:2\n#tags column:5\nx1\tBasic\tchat\tcat\tpets',
    ],
    ['another delimiter than its header names', '#separator:tab\nchat;cat'],
    ['a title', '#separator:tab\nMy cards\t\nchat\tcat'],
    ['no headers', 'chat\tcat'],
    ['column names', 'Question,Answer\nchat,cat'],
  ])('reads the sides from a file with %s', (_name, text) => {
    expect(listDeckCards(parseDeck(text, 'French'))).toEqual([{ front: 'chat', back: 'cat', deckName: 'French' }]);
  });

  it('takes the deck from its column', () => {
    expect(parseDeck('#separator:tab\n#deck column:1\nFrench::Pets\tchat\tcat', 'File').cards[0]?.deckName).toBe(
      'French / Pets',
    );
  });

  it('keeps a quoted field of several lines on one card', () => {
    expect(parseDeck('#separator:tab\nQ\t"one\n#tags:two ""2"""', '').cards).toMatchObject([
      { back: 'one\n#tags:two "2"' },
    ]);
  });

  it('hides the gaps of a cloze note on the front', () => {
    expect(parseDeck('#separator:tab\n{{c1::Paris::city}} is in {{c2::France}}\t', '').cards).toMatchObject([
      { front: '[city] is in […]', back: 'Paris is in France' },
    ]);
  });

  it('reports a row that has one side', () => {
    expect(parseDeck('#separator:tab\nchat\tcat\nchien', '').omissions).toEqual([expect.stringContaining('“chien”')]);
  });
});

describe('convertCardSide', () => {
  it.each([
    ['<div>one</div><div>two<br></div>three', 'one\ntwo\nthree'],
    ['a<b> bold </b>&amp;&nbsp;<i>italic</i>', 'a **bold** & *italic*'],
    ['<ul><li>one</li><li>two<ol><li>deep</li></ol></li></ul>', '- one\n- two\n\n  1. deep'],
    ['\\(a_i &lt; <b>b</b>_i\\) and [$] x^2 [/$]', '$a_i < b _i$ and $x^2$'],
    ['so \\[x =<br>1\\]', 'so\n\n$$x = 1$$'],
    ['<pre>if (a &lt; b)<br>  match("\\(x\\)")</pre>', '```\nif (a < b)\n  match("\\(x\\)")\n```'],
    ['<script>run("\\(")</script><style>b{}</style><!-- note -->text', 'text'],
    [
      '<a href="https://example.com">site</a> <a href="javascript:run()">other</a>',
      '[site](https://example.com) other',
    ],
    ['2 * 3 costs $5', '2 \\* 3 costs \\$5'],
    ['<img src="map.png">', '\\[Picture: map.png\\]'],
  ])('converts the HTML %s', (html, expectedMarkdown) => {
    expect(convertCardSide(html, true)).toBe(expectedMarkdown);
  });

  it('keeps angle brackets and line breaks of plain text', () => {
    expect(convertCardSide('List<int>\na &lt; b', false)).toBe('List<int>\na &lt; b');
  });
});
