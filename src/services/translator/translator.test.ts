import { range } from 'es-toolkit';
import type { RecordedCall } from '../../../test/fakes/ai/FakeAiClient';
import { enableFakeAi, waitForJob } from '../../../test/support/ai';
import { openTestWorkspace, type TestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, readBlockTexts } from '../../../test/support/records';
import { AiError } from '../../agent/AiError';
import {
  batchTranslationPrompt,
  languageDetectionPrompt,
  textTranslationPrompt,
} from '../../agent/prompts/studyPrompts';
import { listBlockLinks } from '../../domain/blocks/blockText';
import { languages } from '../../domain/translator/languages';
import { getCurrentTranslation, swapLanguages, type TranslatorDraft } from '../../domain/translator/translatorDraft';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { findRecord } from '../../storage/replica/recordQueries';
import { retryJob } from '../jobs/jobCommands';
import { createMarkdownPage, readPageMarkdown } from '../pages/markdownPages';
import { startPageTranslation, translateTypedText } from './translatorCommands';

let workspace: TestWorkspace;
let ai: Awaited<ReturnType<typeof enableFakeAi>>;

/** The fake model translates by changing its input to upper case, which would damage any code, math or link it saw. */
function translateToUpperCase({ messages }: RecordedCall) {
  return (messages.at(-1)?.content ?? '').split('\n').slice(1, -1).join('\n').toUpperCase();
}

function translateBatchToUpperCase(call: RecordedCall) {
  return { translations: JSON.parse(translateToUpperCase(call)) };
}

beforeEach(async () => {
  workspace = await openTestWorkspace();
  ai = await enableFakeAi(workspace);
  ai.respondTo(textTranslationPrompt, translateToUpperCase);
  ai.respondTo(batchTranslationPrompt, translateBatchToUpperCase);
});

async function translatePage(pageId: string) {
  const job = await waitForJob(workspace, await startPageTranslation(workspace, pageId, 'German'));
  if (!job.resultPageId) throw new Error(`Translation ended as ${job.status}: ${job.error}`);
  return job.resultPageId;
}

async function translateMarkdown(markdown: string) {
  const pageId = await createMarkdownPage(workspace, { title: 'Cells' }, markdown);
  return (await readPageMarkdown(workspace, await translatePage(pageId))).trim();
}

describe('page translation', () => {
  it.each([
    ['headings', '## Title', '## TITLE'],
    ['nested todos', '- one\n  - [x] two', '- ONE\n  - [x] TWO'],
    ['code blocks', '```js\nlet a = 1\n```', '```js\nlet a = 1\n```'],
    ['math blocks', '$$\n\\frac{a}{b}\n$$', '$$\n\\frac{a}{b}\n$$'],
    ['inline code, math and tags', 'run `npm ci` on $x_i$ **now** #lab/a', 'RUN `npm ci` ON $x_i$ **NOW** #lab/a'],
    ['link addresses', 'see [paper](https://example.com/a)', 'SEE [PAPER](https://example.com/a)'],
    ['tables', '| name | n |\n| --- | --- |\n| cell | $n$ |', '| NAME | N |\n| --- | --- |\n| CELL | $n$ |'],
    ['footnotes', 'fact[^1]\n\n[^1]: book <https://example.com/b>', 'FACT[^1]\n\n[^1]: BOOK <https://example.com/b>'],
    ['text that looks like a placeholder', 'let ⟦1⟧ be `x`', 'LET ⟦1⟧ BE `x`'],
  ])('keeps %s', async (_, markdown, expectedMarkdown) => {
    expect(await translateMarkdown(markdown)).toBe(expectedMarkdown);
  });

  it('keeps a page link bound to its page', async () => {
    const target = await addPage(workspace, { title: 'Ideas' });
    const pageId = await createMarkdownPage(workspace, { title: 'Cells' }, 'see [[Ideas]]');

    const blocks = await listPageBlocks(workspace.database, await translatePage(pageId));

    expect(blocks.flatMap(listBlockLinks)).toEqual([{ target: 'Ideas', pageId: target.pageId }]);
  });

  it('copies a todo’s due date as text', async () => {
    const todo = { type: 'todo' as const, dueDate: '2020-03-02', content: { text: 'call' } };
    const { pageId } = await addPage(workspace, { title: 'Cells' }, [todo]);

    const blocks = await listPageBlocks(workspace.database, await translatePage(pageId));

    expect(blocks).toMatchObject([{ type: 'todo', dueDate: null, content: { text: 'CALL · 2020-03-02' } }]);
  });

  it('copies an event as text', async () => {
    const content = { text: 'lab day', isAllDay: true, start: '2020-03-02', end: '2020-03-02' };
    const { pageId } = await addPage(workspace, { title: 'Cells' }, [{ type: 'schedule', content }]);

    const blocks = await listPageBlocks(workspace.database, await translatePage(pageId));

    expect(blocks).toMatchObject([{ type: 'text', content: { text: 'LAB DAY · Mar 2, 2020 · All day' } }]);
  });

  it('leaves the source page unchanged', async () => {
    const pageId = await createMarkdownPage(workspace, { title: 'Cells' }, 'fact[^1]\n\n[^1]: book');
    const markdown = await readPageMarkdown(workspace, pageId);

    await translatePage(pageId);

    expect(await readPageMarkdown(workspace, pageId)).toBe(markdown);
  });

  it('puts the new page beside its source, named with its language', async () => {
    const parent = await addPage(workspace, { title: 'Research' });
    const { pageId } = await addPage(workspace, { title: 'Cells', parentId: parent.pageId }, ['text']);

    const page = await findRecord(workspace.database, 'page', await translatePage(pageId));

    expect(page).toMatchObject({ title: 'CELLS (German)', parentId: parent.pageId });
  });

  it('keeps a formula whose placeholder the model dropped', async () => {
    ai.respondTo(batchTranslationPrompt, { translations: ['CELLS', 'THE FORMULA IS GONE'] });

    expect(await translateMarkdown('so $x^2$ grows')).toBe('SO $x^2$ GROWS');
  });

  it('translates passages one at a time when the model merges them', async () => {
    ai.respondTo(batchTranslationPrompt, { translations: ['CELLS', 'ONE TWO'] });

    expect(await translateMarkdown('one\n\ntwo')).toBe('ONE\n\nTWO');
  });

  it('translates all of a block that is longer than the context', async () => {
    ai.contextTokens = 4096;
    const text = range(900)
      .map(index => `Sentence ${index} is here.`)
      .join(' ');

    expect(await translateMarkdown(text)).toBe(text.toUpperCase());
  });

  it('resumes after a failure without repeating finished parts', async () => {
    const texts = range(40).map(index => `paragraph ${index}`);
    const { pageId } = await addPage(workspace, { title: 'Cells' }, texts);
    ai.respondTo(batchTranslationPrompt, translateBatchToUpperCase, new AiError('timeout'), translateBatchToUpperCase);
    const failedJob = await waitForJob(workspace, await startPageTranslation(workspace, pageId, 'German'));

    await retryJob(workspace, failedJob.id);

    const { resultPageId } = await waitForJob(workspace, failedJob.id);
    expect(await readBlockTexts(workspace, resultPageId ?? '')).toEqual(texts.map(text => text.toUpperCase()));
    expect(ai.calls).toHaveLength(3);
  });

  it('fails for a page without text', async () => {
    const { pageId } = await addPage(workspace, { title: '' });

    await expect(translatePage(pageId)).rejects.toThrow('no text to translate');
  });
});

describe('typed text', () => {
  const request = { sourceText: 'hola', sourceLanguage: null, targetLanguage: 'English' } as const;
  const draft: TranslatorDraft = { ...request, lastTranslation: { ...request, sourceLanguage: 'Spanish', text: 'hi' } };

  it('offers twenty languages', () => {
    expect(languages).toHaveLength(20);
  });

  it.each([
    ['Spanish', 'Spanish'],
    ['Other', null],
  ])('is translated when its language is detected as %s', async (language, expectedLanguage) => {
    ai.respondTo(languageDetectionPrompt, { language });

    expect(await translateTypedText(workspace, request)).toMatchObject({
      sourceLanguage: expectedLanguage,
      text: 'HOLA',
    });
  });

  it('loses the data tags that a model repeats', async () => {
    ai.respondTo(textTranslationPrompt, '<text>\nhi\n</text>');

    expect(await translateTypedText(workspace, { ...request, sourceLanguage: 'Spanish' })).toMatchObject({
      text: 'hi',
    });
  });

  it('is refused without an AI call when it is over the limit', async () => {
    await expect(translateTypedText(workspace, { ...request, sourceText: 'a'.repeat(20_001) })).rejects.toThrow(
      '20,000',
    );

    expect(ai.calls).toEqual([]);
  });

  it('swaps with its translation and detected language', () => {
    expect(swapLanguages(draft)).toMatchObject({
      sourceText: 'hi',
      sourceLanguage: 'English',
      targetLanguage: 'Spanish',
    });
  });

  it('returns after two swaps', () => {
    expect(swapLanguages(swapLanguages(draft)).sourceText).toBe('hola');
  });

  it('has no current translation after it is edited', () => {
    expect(getCurrentTranslation({ ...draft, sourceText: 'adiós' })).toBeNull();
  });
});
