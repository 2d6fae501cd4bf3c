import fc from 'fast-check';
import { listBlockLinks, listBlockTags } from '../blocks/blockText';
import { formatLinkTarget, formatPageLink } from './bindings';
import { escapeInline, getInlinePlainText, parseInline } from './parseInline';

function listMarkup(source: string) {
  return parseInline(source).flatMap(span => (span.kind === 'text' ? [] : `${span.kind}: ${span.text}`));
}

it.each([
  ['**a**', 'bold'],
  ['*a*', 'italic'],
  ['~~a~~', 'strikethrough'],
  ['==a==', 'highlight'],
])('reads %s as %s', (source, style) => {
  expect(parseInline(source)).toMatchObject([{ text: 'a', styles: [style] }]);
});

it('gives nested spans their offsets in the source', () => {
  const source = 'a **b *c* ==d==** e';

  const spans = parseInline(source);

  expect(spans.map(({ start, end }) => source.slice(start, end))).toEqual(['a ', 'b ', 'c', ' ', 'd', ' e']);
});

it('reads inline math', () => {
  expect(listMarkup('so $a_1 * b_2$ holds')).toEqual(['math: a_1 * b_2']);
});

it.each(['from $5 to $7', '$5-$7', 'C# and issue #12', '<b>html</b>'])('keeps "%s" as text', source => {
  expect(listMarkup(source)).toEqual([]);
});

it('separates the target, heading and label of a page link', () => {
  expect(parseInline('[[Page#Part|label]]')).toMatchObject([{ target: 'Page', heading: 'Part', text: 'label' }]);
});

it('lists nested tags in any script without trailing punctuation', () => {
  expect(listBlockTags({ type: 'text', content: { text: '#work/a, (#机器学习) #café.' } })).toEqual([
    'work/a',
    '机器学习',
    'café',
  ]);
});

it.each(['`#tag [[Page]]`', 'https://example.org/#tag/[[Page]]'])('finds no tag or link in %s', text => {
  const block = { type: 'text', content: { text } } as const;

  expect([...listBlockTags(block), ...listBlockLinks(block)]).toEqual([]);
});

it('reports a link without a binding as a missing target', () => {
  const content = { text: '[[A]] [[constructor]]', links: { A: 'page-a' } };

  expect(listBlockLinks({ type: 'text', content }).map(link => link.pageId)).toEqual(['page-a', null]);
});

it.each(['C# notes', 'a|b', '[draft] plan', '#1 idea', 'a#b#c', 'a##b', ''])(
  'formats one link for the title "%s"',
  title => {
    expect(parseInline(formatPageLink(title))).toMatchObject([
      { target: formatLinkTarget(title), heading: null, label: null },
    ]);
  },
);

it('displays escaped text literally', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab *_~`[]^$#=\\!()') });

  fc.assert(
    fc.property(text, value => expect(getInlinePlainText(escapeInline(value))).toBe(value)),
    { seed: 1 },
  );
});

it.each(['https://example.org/a_b_c#top', 'www.example.org/~ada'])('leaves %s intact in escaped text', address => {
  expect(listMarkup(escapeInline(`*see* ${address} now`))).toEqual([`url: ${address}`]);
});
