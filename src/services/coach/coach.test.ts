import { enableFakeAi } from '../../../test/support/ai';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { addPage, editBlockText, readBlockTexts } from '../../../test/support/records';
import { coachPrompt } from '../../agent/prompts/studyPrompts';
import type { Suggestion } from '../../domain/coach/suggestions';
import type { Block } from '../../domain/records/recordTypes';
import { applySuggestionToPage, readPageSegments } from './coachedPage';
import { suggestEdits } from './suggestEdits';

const replacements = Object.entries({ teh: 'the', utilize: 'use' });

/** Checks a page with a small model that proposes `replacements` for every paragraph that it is given. */
async function checkPage(blocks: (string | Partial<Block>)[]) {
  const workspace = await openTestWorkspace();
  const ai = await enableFakeAi(workspace);
  ai.contextTokens = 4096;
  ai.respondTo(coachPrompt, ({ input }) => ({
    edits: [...input.matchAll(/^\[(\d+)\]/gm)].flatMap(([, number]) =>
      replacements.map(([original, replacement]) => ({
        paragraphNumber: Number(number),
        original,
        replacement,
        kind: 'clarity',
        reason: '',
      })),
    ),
  }));
  const { pageId, blockIds } = await addPage(workspace, { title: 'Draft' }, blocks);
  const suggestions: Suggestion[] = [];
  await suggestEdits(workspace, await readPageSegments(workspace, pageId), {
    onSuggestions: newSuggestions => suggestions.push(...newSuggestions),
  });
  const acceptAll = () => Promise.all(suggestions.map(suggestion => applySuggestionToPage(workspace, suggestion)));
  return { workspace, blockIds, suggestions, acceptAll, readTexts: () => readBlockTexts(workspace, pageId) };
}

it('changes nothing before a suggestion is accepted', async () => {
  const { suggestions, readTexts } = await checkPage(['We utilize it.']);

  expect(suggestions).toHaveLength(1);
  expect(await readTexts()).toEqual(['We utilize it.']);
});

it('lists suggestions in reading order', async () => {
  const { suggestions } = await checkPage(['We utilize teh cell.']);

  expect(suggestions.map(({ original }) => original)).toEqual(['utilize', 'teh']);
});

it('applies simultaneous suggestions to one block', async () => {
  const { acceptAll, readTexts } = await checkPage(['We utilize teh cell.\nAnd teh lid.']);

  await acceptAll();

  expect(await readTexts()).toEqual(['We use the cell.\nAnd the lid.']);
});

it('refuses a suggestion whose span was edited on the page', async () => {
  const { workspace, blockIds, acceptAll, readTexts } = await checkPage(['We utilize it.']);
  await editBlockText(workspace, blockIds[0] ?? '', 'We need it.');

  await expect(acceptAll()).rejects.toThrow('have changed');

  expect(await readTexts()).toEqual(['We need it.']);
});

it('leaves code and quotes alone', async () => {
  const content = { text: 'teh value' };

  const { suggestions } = await checkPage([
    { type: 'code', content },
    { type: 'quote', content },
  ]);

  expect(suggestions).toEqual([]);
});

it('finds a span at the end of a block that is longer than the context', async () => {
  const opening = 'This sentence is fine. '.repeat(800);
  const { acceptAll, readTexts } = await checkPage([`${opening}Here is teh end.`]);

  await acceptAll();

  expect(await readTexts()).toEqual([`${opening}Here is the end.`]);
});
