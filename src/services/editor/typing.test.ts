import { openTestEditor } from '../../../test/support/editor';
import { readBlockTexts } from '../../../test/support/records';
import { findSlashCommand } from './findSlashCommand';

describe('Enter', () => {
  it('splits the block when it arrives only as "\\n" in the text', async () => {
    const editor = await openTestEditor(['headtail']);

    editor.reportText('head\ntail');

    expect(editor.getOutline()).toEqual(['text: head', 'text: tail']);
  });

  it('splits once when the keyboard reports the same text twice', async () => {
    const editor = await openTestEditor(['head']);

    editor.reportText('head\n');
    editor.reportText('head\n');

    expect(editor.getOutline()).toEqual(['text: head', 'text: ']);
  });

  it('puts keys typed before the input was updated into the new block', async () => {
    const editor = await openTestEditor(['head']);

    ['head\n', 'head\nn', 'head\nne', 'nex', 'next'].forEach(editor.reportText);

    expect(editor.getOutline()).toEqual(['text: head', 'text: next']);
  });

  it('keeps an autocorrection that arrives with it', async () => {
    const editor = await openTestEditor(['teh']);

    editor.reportText('the\n');

    expect(editor.getOutline()).toEqual(['text: the', 'text: ']);
  });

  it('gives the new block the row of the focused input', async () => {
    const editor = await openTestEditor(['head']);
    const inputRowKey = editor.session.getRowKey(editor.getBlock(0).id);

    editor.typeText('\n');

    expect(editor.session.state.getState().rows[1]?.key).toBe(inputRowKey);
  });

  it('continues a list, and leaves it from an empty item', async () => {
    const editor = await openTestEditor();

    editor.typeText('- a\nb\n\nc');

    expect(editor.getOutline()).toEqual(['bullet: a', 'bullet: b', 'text: c']);
  });

  it('leaves the tick with the text when pressed at the start of a todo', async () => {
    const editor = await openTestEditor([{ type: 'todo', checked: true, content: { text: 'done' } }]);
    editor.selectRange(0);

    editor.typeText('\n');

    expect(editor.getBlock(1)).toMatchObject({ checked: true, content: { text: 'done' } });
  });

  it('adds lines to code until it is pressed on a second empty line', async () => {
    const editor = await openTestEditor();

    editor.typeText('```a\n\nb\n\n\nc');

    expect(editor.getOutline()).toEqual(['code: a\n\nb', 'text: c']);
  });

  it('does not split at a line break that the block already had', async () => {
    const editor = await openTestEditor(['a\nb']);

    editor.typeText('c');

    expect(editor.getOutline()).toEqual(['text: a\nbc']);
  });
});

describe('Backspace', () => {
  it('joins at the start of a block and leaves the caret at the joint', async () => {
    const editor = await openTestEditor(['head', 'tail']);
    editor.selectRange(0);

    editor.pressBackspace();
    editor.typeText('-');

    expect(editor.getOutline()).toEqual(['text: head-tail']);
  });

  it('keeps the joined text when a key arrives before the input was updated', async () => {
    const editor = await openTestEditor(['head', 'tail']);
    editor.selectRange(0);

    editor.pressBackspace();
    editor.reportText('-tail');

    expect(editor.getOutline()).toEqual(['text: head-tail']);
  });

  it('turns a list item into text before it joins', async () => {
    const editor = await openTestEditor(['head', { type: 'bullet' }]);

    editor.pressBackspace();

    expect(editor.getOutline()).toEqual(['text: head', 'text: ']);
  });

  it('does not join when its key event follows the deletion of the first character', async () => {
    const editor = await openTestEditor(['head', 'x']);
    jest.spyOn(editor.workspace.platform, 'getTime').mockReturnValue(Date.now());

    editor.reportText('');
    editor.pressBackspace();

    expect(editor.getOutline()).toEqual(['text: head', 'text: ']);
  });
});

describe('shortcuts', () => {
  it.each(['---', '—-'])('converts "%s" to a divider', async marker => {
    const editor = await openTestEditor();

    editor.typeText(marker);

    expect(editor.getBlock(0).type).toBe('divider');
  });

  it.each([
    ['# ', 'h1'],
    ['## ', 'h2'],
    ['- ', 'bullet'],
    ['1. ', 'numbered'],
    ['[] ', 'todo'],
    ['> ', 'quote'],
    ['```', 'code'],
  ])('converts "%s" to %s', async (marker, type) => {
    const editor = await openTestEditor();

    editor.typeText(`${marker}a`);

    expect(editor.getOutline()).toEqual([`${type}: a`]);
  });

  it('brings the marker back as text on undo', async () => {
    const editor = await openTestEditor();
    editor.typeText('- ');

    editor.session.undo();

    expect(editor.getOutline()).toEqual(['text: - ']);
  });
});

describe('slash command', () => {
  it.each([
    ['/', ''],
    ['a /heading 2', 'heading 2'],
  ])('has the text after the slash in "%s" as its query', async (text, expectedQuery) => {
    const editor = await openTestEditor();

    editor.typeText(text);

    expect(findSlashCommand(editor.session)?.query).toBe(expectedQuery);
  });

  it.each(['and/or', '`a /b', '1 / 2', '/quote\n'])('is not open after "%s"', async text => {
    const editor = await openTestEditor();

    editor.typeText(text);

    expect(findSlashCommand(editor.session)).toBeUndefined();
  });

  it('does not open for a slash that the block already had', async () => {
    const editor = await openTestEditor(['see /cod']);

    editor.typeText('e');

    expect(findSlashCommand(editor.session)).toBeUndefined();
  });
});

describe('Smart Punctuation', () => {
  it.each(['code', 'math'] as const)('types straight quotes in %s', async type => {
    const editor = await openTestEditor([{ type }]);

    editor.typeText('“a” ‘b’');

    expect(editor.getOutline()).toEqual([`${type}: "a" 'b'`]);
  });

  it('keeps two hyphens in code, also when the next key arrives before the input was updated', async () => {
    const editor = await openTestEditor([{ type: 'code' }]);

    ['-', '—', '—v'].forEach(editor.reportText);

    expect(editor.getOutline()).toEqual(['code: --v']);
  });

  it('is reverted only inside the inline code of a paragraph', async () => {
    const editor = await openTestEditor();

    editor.typeText('“a” `“b”`');

    expect(editor.getOutline()).toEqual(['text: “a” `"b"`']);
  });

  it('keeps the curly quotes of pasted code', async () => {
    const editor = await openTestEditor([{ type: 'code' }]);

    editor.insertText('“a”');

    expect(editor.getOutline()).toEqual(['code: “a”']);
  });
});

describe('paste', () => {
  const markdown = '# Title\n- a\n  - b';

  it('turns Markdown into blocks', async () => {
    const editor = await openTestEditor();

    editor.insertText(markdown);

    expect(editor.getOutline()).toEqual(['h1: Title', 'bullet: a', '  bullet: b']);
  });

  it('keeps the text on both sides of the selection that it replaces', async () => {
    const editor = await openTestEditor(['(old)']);
    editor.selectRange(1, 4);

    editor.insertText('one\n\nsecond');

    expect(editor.getOutline()).toEqual(['text: (one', 'text: second)']);
  });

  it.each(['code', 'quote'] as const)('stays whole inside %s', async type => {
    const editor = await openTestEditor([{ type }]);

    editor.insertText(markdown);

    expect(editor.getOutline()).toEqual([`${type}: ${markdown}`]);
  });

  it('saves all of a text that exceeds the block size limit', async () => {
    const editor = await openTestEditor([{ type: 'code' }]);
    const text = '한글'.repeat(50_000);

    editor.insertText(text);
    await editor.saveEdits();

    expect((await readBlockTexts(editor.workspace, editor.pageId)).join('')).toBe(text);
  });
});
