import { editBlockText, readBlockTexts } from '../../../test/support/records';
import { openProject, readChapterTexts } from '../../../test/support/writing';
import {
  chapterDraftPrompt,
  chapterRevisionPrompt,
  editingPassPrompt,
  outlinePrompt,
} from '../../agent/prompts/writingPrompts';
import type { TextEdit } from '../../domain/ai/textEdits';
import { createId } from '../../domain/records/recordIds';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listSubtreePages } from '../../storage/pages/pageRepository';
import { appendMarkdown, readPageMarkdown } from '../pages/markdownPages';
import type { Workspace } from '../workspace/Workspace';
import { saveOutline } from './outlineCommands';
import { readProject } from './projectCommands';
import { acceptProposal, discardProposal } from './proposals';
import { readProjectDetail } from './readProjectDetail';
import { acceptSuggestions, listSuggestions, rejectSuggestions } from './suggestionCommands';

const modelOutline = { chapters: [{ title: 'From the model', plan: 'Its plan' }] };

async function readOutlineTitles(workspace: Workspace, projectId: string) {
  return (await readProject(workspace, projectId)).chapters.map(({ title }) => title);
}

async function acceptCurrentProposal(workspace: Workspace, projectId: string) {
  const proposal = (await readProjectDetail(workspace, projectId))?.proposal;
  if (!proposal) throw new Error(`Project ${projectId} has no proposal`);
  return acceptProposal(workspace, projectId, proposal);
}

/** Opens a project whose one chapter is written and reads `text`. */
async function openDraftedProject(text: string) {
  const { chapters, ...project } = await openProject({ chapterCount: 1 });
  const chapterId = chapters[0].id;
  project.ai.respondTo(chapterDraftPrompt, text);
  await project.runTask({ type: 'draft' });
  const [block] = await listPageBlocks(project.workspace.database, chapterId);
  return { ...project, chapterId, blockId: block.id };
}

describe('a generated outline', () => {
  it('becomes the unapproved outline of a project that has none', async () => {
    const { workspace, ai, projectId, runTask } = await openProject({ chapterCount: 0 });
    ai.respondTo(outlinePrompt, modelOutline);

    await runTask({ type: 'outline' });

    expect(await readProject(workspace, projectId)).toMatchObject({ stage: 'outline', ...modelOutline });
  });

  it('replaces an existing outline only after Accept', async () => {
    const { workspace, ai, projectId, runTask } = await openProject({ isApproved: false });
    ai.respondTo(outlinePrompt, modelOutline);
    await runTask({ type: 'outline' });
    expect(await readOutlineTitles(workspace, projectId)).toEqual(['Title 1', 'Title 2']);

    await acceptCurrentProposal(workspace, projectId);

    expect(await readOutlineTitles(workspace, projectId)).toEqual(['From the model']);
  });

  it('keeps an outline that the user typed during the call', async () => {
    const { workspace, ai, projectId, runTask } = await openProject({ chapterCount: 0 });
    ai.respondTo(outlinePrompt, async () => {
      await saveOutline(workspace, projectId, [{ id: createId(), title: 'Mine', plan: '' }], []);
      return modelOutline;
    });

    await runTask({ type: 'outline' });

    expect(await readOutlineTitles(workspace, projectId)).toEqual(['Mine']);
  });
});

describe('a redone chapter', () => {
  async function redoEditedChapter() {
    const project = await openDraftedProject('First draft');
    await editBlockText(project.workspace, project.blockId, 'My own words');
    await project.runTask({ type: 'redo', chapterId: project.chapterId, instruction: 'Make it funnier' });
    return project;
  }

  it('starts from the user’s current text and instruction', async () => {
    const { ai } = await redoEditedChapter();

    expect(ai.getCalls(chapterRevisionPrompt)).toMatchObject([
      { input: expect.stringMatching(/My own words[^]*Make it funnier/) },
    ]);
  });

  it('replaces the page’s text only after Accept', async () => {
    const { workspace, projectId } = await redoEditedChapter();
    expect(await readChapterTexts(workspace, projectId)).toEqual(['My own words']);

    await acceptCurrentProposal(workspace, projectId);

    expect(await readChapterTexts(workspace, projectId)).toEqual(['Revision 1']);
  });

  it('keeps the earlier text in a sub-page, with edits made since the redo', async () => {
    const { workspace, projectId, chapterId, blockId } = await redoEditedChapter();
    await editBlockText(workspace, blockId, 'My latest words');

    await acceptCurrentProposal(workspace, projectId);

    const [, subPage] = await listSubtreePages(workspace.database, chapterId);
    expect(subPage.title).toBe('Title 1 (earlier version)');
    expect(await readBlockTexts(workspace, subPage.id)).toEqual(['My latest words']);
  });

  it('returns to the earlier text on Undo', async () => {
    const { workspace, projectId } = await redoEditedChapter();
    const undoAccept = await acceptCurrentProposal(workspace, projectId);

    await undoAccept();

    expect(await readChapterTexts(workspace, projectId)).toEqual(['My own words']);
  });

  it('is no longer offered after Discard', async () => {
    const { workspace, projectId } = await redoEditedChapter();

    await discardProposal(workspace, projectId);

    expect(await readProjectDetail(workspace, projectId)).toMatchObject({ proposal: null });
  });

  it('keeps the URL of the user’s footnote, and not that of the model’s', async () => {
    const { workspace, ai, projectId, chapterId, runTask } = await openDraftedProject('First draft');
    const footnote = '[^1]: Mine <https://mine.example/a>';
    await appendMarkdown(workspace, chapterId, `Fact[^1]\n\n${footnote}`);
    ai.respondTo(chapterRevisionPrompt, `New[^1][^2]\n\n${footnote}\n[^2]: Theirs <https://invented.example/b>`);
    await runTask({ type: 'redo', chapterId, instruction: 'Shorter' });

    await acceptCurrentProposal(workspace, projectId);

    expect(await readPageMarkdown(workspace, chapterId)).toBe(`New[^1][^2]\n\n${footnote}\n[^2]: Theirs`);
  });
});

describe('the editing pass', () => {
  const firstEdit = { original: 'very big', replacement: 'huge', reason: 'Stronger' };
  const secondEdit = { original: 'very small', replacement: 'tiny', reason: 'Stronger' };
  const DRAFT_TEXT = 'The lake is very big. The pump is very small.';

  async function runEditingPass(edits: TextEdit[] = [firstEdit, secondEdit]) {
    const project = await openDraftedProject(DRAFT_TEXT);
    project.ai.respondTo(editingPassPrompt, { edits });
    await project.runTask({ type: 'edit' });
    return { ...project, suggestions: await listSuggestions(project.workspace, project.projectId) };
  }

  it('makes one AI call for each chapter', async () => {
    const { ai, runTask } = await openProject({ chapterCount: 3 });
    ai.respondTo(editingPassPrompt, { edits: [] });
    await runTask({ type: 'draft' });

    await runTask({ type: 'edit' });

    expect(ai.getCalls(editingPassPrompt)).toHaveLength(3);
  });

  it('offers no edit whose original is missing from the chapter', async () => {
    const { suggestions } = await runEditingPass([{ ...firstEdit, original: 'invented words' }, secondEdit]);

    expect(suggestions).toMatchObject([secondEdit]);
  });

  it('changes nothing when its suggestions are rejected', async () => {
    const { workspace, projectId, suggestions } = await runEditingPass();

    await rejectSuggestions(workspace, projectId, [suggestions[0].id, suggestions[1].id]);

    expect(await readChapterTexts(workspace, projectId)).toEqual([DRAFT_TEXT]);
  });

  it('applies two suggestions for one block that are accepted at once', async () => {
    const { workspace, projectId, suggestions } = await runEditingPass();

    await Promise.all(suggestions.map(suggestion => acceptSuggestions(workspace, projectId, [suggestion.id])));

    expect(await readChapterTexts(workspace, projectId)).toEqual(['The lake is huge. The pump is tiny.']);
  });

  it('applies every suggestion on Accept all', async () => {
    const { workspace, projectId, suggestions } = await runEditingPass();

    await acceptSuggestions(workspace, projectId, [suggestions[0].id, suggestions[1].id]);

    expect(await readChapterTexts(workspace, projectId)).toEqual(['The lake is huge. The pump is tiny.']);
  });

  it('reverts Accept all with one Undo', async () => {
    const { workspace, projectId, suggestions } = await runEditingPass();
    const undoAccept = await acceptSuggestions(workspace, projectId, [suggestions[0].id, suggestions[1].id]);

    await undoAccept();

    expect(await readChapterTexts(workspace, projectId)).toEqual([DRAFT_TEXT]);
  });

  it('leaves the second of two overlapping suggestions undecided on Accept all', async () => {
    const overlappingEdit = { original: 'is very big', replacement: 'sprawls', reason: 'Stronger' };
    const { workspace, projectId, suggestions } = await runEditingPass([firstEdit, overlappingEdit]);

    await acceptSuggestions(workspace, projectId, [suggestions[0].id, suggestions[1].id]);

    expect(await listSuggestions(workspace, projectId)).toMatchObject([{ ...overlappingEdit, isOutdated: true }]);
  });

  it('keeps the user’s later edit elsewhere in the block', async () => {
    const { workspace, projectId, blockId, suggestions } = await runEditingPass();
    await editBlockText(workspace, blockId, 'The lake is very big. I swam in it.');

    await acceptSuggestions(workspace, projectId, [suggestions[0].id]);

    expect(await readChapterTexts(workspace, projectId)).toEqual(['The lake is huge. I swam in it.']);
  });

  it('refuses a suggestion for words that the user has since changed', async () => {
    const { workspace, projectId, blockId, suggestions } = await runEditingPass();
    await editBlockText(workspace, blockId, 'The lake is vast.');

    await expect(acceptSuggestions(workspace, projectId, [suggestions[0].id])).rejects.toThrow(
      'This passage has changed',
    );
    expect(await readChapterTexts(workspace, projectId)).toEqual(['The lake is vast.']);
  });

  it('finishes the project with the last decision', async () => {
    const { workspace, projectId, suggestions } = await runEditingPass([firstEdit]);

    await acceptSuggestions(workspace, projectId, [suggestions[0].id]);

    expect(await readProject(workspace, projectId)).toMatchObject({ stage: 'done' });
  });
});
