import fc from 'fast-check';
import { formatOutline } from '../../../test/support/editor';
import { readTableRows } from '../blocks/blockContent';
import { buildBlockChanges, type BlockDraft } from '../blocks/blockDrafts';
import { numberListItems } from '../blocks/numberListItems';
import { fitsInBlock } from '../editor/contentEdits';
import { getBlockText } from '../pages/pageText';
import { formatMarkdown } from './formatMarkdown';
import { parseMarkdown } from './parseMarkdown';
import type { MarkdownResolvers } from './resolveReferences';

const resolvers: MarkdownResolvers = {
  resolveLink: target => (target.startsWith('Plan') ? { id: 'plan-id', title: 'Plan' } : null),
  resolveAttachment: target => (target === 'a.png' ? { type: 'image', mediaId: 'media-id', fileName: 'a.png' } : null),
};

describe('parseMarkdown', () => {
  it('nests list items', () => {
    const drafts = parseMarkdown('- a\r\n\t1. b\r\n\t\t- [x] c\r\n- d');

    expect(formatOutline(drafts)).toEqual(['bullet: a', '  numbered: b', '    todo: c', 'bullet: d']);
  });

  it('removes the checkbox from the tasks of a loose list', () => {
    expect(formatOutline(parseMarkdown('- [ ] a\n\n- [x] b'))).toEqual(['todo: a', 'todo: b']);
  });

  it.each(['<div>raw</div>', '[ref]: https://example.org', '[^unused]: note', '![alt](https://example.org/a.png)'])(
    'keeps %s as text',
    markdown => {
      expect(formatOutline(parseMarkdown(markdown, resolvers))).toEqual([`text: ${markdown}`]);
    },
  );

  it.each([
    ['starts at 5', '5. a\n6. b', [5, 6]],
    ['starts at 0', '0. a\n1. b', [0, 1]],
    ['continues after a paragraph', '1. a\n\ntext\n\n2. b', [1, 0, 2]],
    ['continues after a task', '1. a\n2. [ ] b\n3. c', [1, 0, 3]],
  ])('keeps the numbers of a list that %s', (_name, markdown, expectedNumbers) => {
    expect(numberListItems(parseMarkdown(markdown))).toEqual(expectedNumbers);
  });

  it('keeps a year that starts a line', () => {
    expect(formatOutline(parseMarkdown('1984. A good year'))).toEqual(['text: 1984. A good year']);
  });

  it('rewrites a relative link as a bound page link', () => {
    const [draft] = parseMarkdown('see [the plan](Plan%20abc.md)', resolvers);

    expect(draft?.content).toEqual({ text: 'see [[Plan|the plan]]', links: { Plan: 'plan-id' } });
  });

  it('splits a paragraph around an attachment', () => {
    expect(formatOutline(parseMarkdown('before ![[a.png|300]] after', resolvers))).toEqual([
      'text: before',
      'image: ',
      'text: after',
    ]);
  });

  it('makes one footnote for a label that two blocks use', () => {
    const changes = buildBlockChanges('page-id', parseMarkdown('a[^x]\n\nb[^x]\n\n[^x]: Survey <https://example.org>'));

    expect(changes.filter(change => change.entity === 'footnote')).toMatchObject([
      { fields: { text: 'Survey', sourceUrl: 'https://example.org' } },
    ]);
  });

  it('splits over-long text without losing any', () => {
    const text = '한글'.repeat(60_000);

    const drafts = parseMarkdown(text).filter(draft => fitsInBlock(draft.content));

    expect(drafts.map(getBlockText).join('')).toBe(text);
  });

  it('keeps a table as text when a row has more cells than the header', () => {
    const markdown = '| a | b |\n|---|---|\n| [[Plan|label]] | last |';

    expect(parseMarkdown(markdown).map(getBlockText)).toEqual([markdown]);
  });

  it('continues a long table under the same header', () => {
    const drafts = parseMarkdown(`| h |\n| - |\n${`| ${'x'.repeat(15_000)} |\n`.repeat(3)}`);

    expect(drafts.map(draft => readTableRows(draft.content).map(([cell]) => cell?.[0]))).toEqual([
      ['h', 'x', 'x'],
      ['h', 'x'],
    ]);
  });
});

describe('formatMarkdown', () => {
  it('writes the current title of a linked page', () => {
    const block: BlockDraft = { type: 'text', content: { text: '[[Old|label]]', links: { Old: 'id' } } };

    expect(formatMarkdown([block], { getLinkTarget: () => 'New' })).toBe('[[New|label]]');
  });

  it('numbers footnotes across blocks', () => {
    const blocks = ['a', 'b'].map((id): BlockDraft => ({
      type: 'text',
      content: { text: 'x[^1]', footnotes: { 1: id } },
    }));
    const footnotes = ['a', 'b'].map(id => ({ id, text: id, sourceUrl: null }));

    expect(formatMarkdown(blocks, { footnotes })).toBe('x[^1]\n\nx[^2]\n\n[^1]: a\n[^2]: b');
  });
});

describe('round trip', () => {
  it.each<BlockDraft>([
    { type: 'todo', content: { text: 'call' }, checked: true, dueDate: '2027-01-09' },
    { type: 'callout', content: { text: 'a\nb', variant: 'warning' } },
    { type: 'code', content: { text: '```\n\n  # not a heading', language: 'go' } },
    { type: 'math', content: { text: 'a \\\\\nb' } },
    {
      type: 'table',
      content: {
        rows: [
          ['a|b', ''],
          ['[[Plan|p]]', 'x\ny'],
        ],
        links: { Plan: 'plan-id' },
      },
    },
    { type: 'divider', content: {} },
    { type: 'schedule', content: { text: 'Trip', start: '2027-01-09', end: '2027-01-11', isAllDay: true } },
    { type: 'embed', content: { text: 'Plan', pageId: 'plan-id' } },
    { type: 'embed', content: { text: 'A [title]', url: 'https://example.org/a_(b)' } },
    { type: 'aiSummary', content: { text: 'Short.\n\n- point' } },
    { type: 'image', content: { text: 'Caption', fileName: 'a.png' }, mediaId: 'media-id' },
  ])('keeps a $type block', block => {
    expect(parseMarkdown(formatMarkdown([block]), resolvers)).toEqual([{ ...block, indentLevel: 0 }]);
  });

  it('keeps the list numbers of any outline', () => {
    const block = fc.record({
      type: fc.constantFrom('text', 'bullet', 'numbered', 'todo'),
      indentLevel: fc.nat(2),
      content: fc.record({ text: fc.constant('plain'), listStart: fc.constantFrom(0, 1, 9, 42) }),
    });

    fc.assert(
      fc.property(fc.array(block), blocks => {
        expect(numberListItems(parseMarkdown(formatMarkdown(blocks)))).toEqual(numberListItems(blocks));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('keeps the text, kind and indentation of any outline', () => {
    const block = fc.record({
      type: fc.constantFrom('text', 'h2', 'bullet', 'numbered', 'todo', 'toggle', 'quote', 'callout', 'code'),
      indentLevel: fc.nat(3),
      content: fc.record({
        text: fc.constantFrom(
          'plain',
          '**bold**',
          '# hash',
          '- dash',
          '1. one',
          '> arrow',
          '---',
          '```',
          '[x] box',
          '[!a] b',
        ),
      }),
    });

    fc.assert(
      fc.property(fc.array(block), blocks => {
        expect(formatOutline(parseMarkdown(formatMarkdown(blocks)))).toEqual(formatOutline(blocks));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
