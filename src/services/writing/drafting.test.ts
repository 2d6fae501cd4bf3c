import { TruncatedText, waitForAbort } from '../../../test/fakes/ai/FakeAiClient';
import { addPage, editBlockText } from '../../../test/support/records';
import { waitUntil } from '../../../test/support/waitUntil';
import { describeCall, openProject, readChapterTexts } from '../../../test/support/writing';
import { AiError } from '../../agent/AiError';
import { chapterDraftPrompt, chapterRevisionPrompt } from '../../agent/prompts/writingPrompts';
import { createId } from '../../domain/records/recordIds';
import { builtInRoles } from '../../domain/roles/builtInRoles';
import { listPageBlocks } from '../../storage/pages/blockRepository';
import { listChapterPages, listProjects } from '../../storage/writing/projectRepository';
import { appendMarkdown } from '../pages/markdownPages';
import { restorePage } from '../pages/trash';
import { addSampleWorkspace, removeSampleWorkspace } from '../samples/sampleWorkspace';
import { saveOutline } from './outlineCommands';
import { readProject } from './projectCommands';
import { startWritingTask, trashProject } from './projectRuns';
import { readProjectDetail } from './readProjectDetail';
import { shareManuscript } from './shareManuscript';

describe.each([
  ['quick', ['Draft 1', 'Draft 2']],
  ['balanced', ['Draft 1', 'Revision 1', 'Draft 2', 'Revision 2']],
  ['thorough', ['Draft 1', 'Critique 1', 'Revision 1', 'Draft 2', 'Critique 2', 'Revision 2']],
] as const)('the %s mode', (mode, expectedCalls) => {
  it(`makes ${expectedCalls.length} AI calls for two chapters`, async () => {
    const { ai, runTask } = await openProject({ mode });

    await runTask({ type: 'draft' });

    expect(ai.calls.map(describeCall)).toEqual(expectedCalls);
  });

  it('states its call count before the run', async () => {
    const { workspace, projectId } = await openProject({ mode });

    expect(await readProjectDetail(workspace, projectId)).toMatchObject({ draftingCallCount: expectedCalls.length });
  });
});

it('drafts nothing before the outline is approved', async () => {
  const { runTask } = await openProject({ isApproved: false });

  await expect(runTask({ type: 'draft' })).rejects.toThrow('Approve the outline first.');
});

it('starts one job for two simultaneous requests', async () => {
  const { workspace, ai, projectId } = await openProject();
  ai.defaultResponder = waitForAbort;
  const startDrafting = () => startWritingTask(workspace, projectId, { type: 'draft' });

  const results = await Promise.allSettled([startDrafting(), startDrafting()]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('saves a chapter under the project’s page before the next one is drafted', async () => {
  const { workspace, ai, projectId } = await openProject();
  ai.respondTo(chapterDraftPrompt, 'First.', waitForAbort);

  await startWritingTask(workspace, projectId, { type: 'draft' });
  await waitUntil(() => ai.calls.length === 2);

  const project = await readProject(workspace, projectId);
  expect(await listChapterPages(workspace.database, project)).toMatchObject([
    { title: 'Title 1', parentId: project.pageId },
  ]);
});

describe('the prompt of a chapter', () => {
  it('holds the brief with its role', async () => {
    const [role] = builtInRoles;
    const { ai, runTask } = await openProject({ audience: 'Councillors', tone: 'Dry', roleId: role.id });

    await runTask({ type: 'draft' });

    for (const text of ['Energy storage', 'Councillors', 'Dry', '3000 words', role.instructions]) {
      expect(ai.calls[0].input).toContain(text);
    }
  });

  it('holds the whole outline', async () => {
    const { ai, runTask } = await openProject();

    await runTask({ type: 'draft' });

    expect(ai.calls[0].input).toContain('1. Title 1: Reservoir plan 1\n2. Title 2: Reservoir plan 2');
  });

  it('holds a summary of the chapters before it', async () => {
    const { ai, runTask } = await openProject();
    ai.respondTo(chapterDraftPrompt, 'Noon is bright. A detail.\n\nNight is long. Another detail.');

    await runTask({ type: 'draft' });

    expect(ai.calls[1].input).toContain('<earlier>\nTitle 1: Noon is bright. Night is long.\n</earlier>');
  });

  it('holds passages from only the chosen sources', async () => {
    const { workspace, ai, runTask } = await openProject({ sourceTags: ['hydro'] });
    await addPage(workspace, { title: 'Lakes', tags: ['hydro'] }, ['The reservoir plan needs a hill.']);
    await addPage(workspace, { title: 'Diary' }, ['My private reservoir plan.']);

    await runTask({ type: 'draft' });

    expect(ai.calls[0].input).toContain('The reservoir plan needs a hill.');
    expect(ai.calls[0].input).not.toContain('private');
  });

  it('holds passages from all notes when no source is chosen', async () => {
    const { workspace, ai, runTask } = await openProject();
    await addPage(workspace, { title: 'Lakes' }, ['The reservoir plan needs a hill.']);

    await runTask({ type: 'draft' });

    expect(ai.calls[0].input).toContain('The reservoir plan needs a hill.');
  });
});

it('gives the revision the draft and its critique', async () => {
  const { ai, runTask } = await openProject({ mode: 'thorough', chapterCount: 1 });

  await runTask({ type: 'draft' });

  expect(ai.getCalls(chapterRevisionPrompt)[0].input).toMatch(/<draft>\nDraft 1\n<\/draft>[^]*Critique 1$/);
});

it('revises every part of a chapter that exceeds a small model’s context', async () => {
  const { workspace, ai, projectId, runTask } = await openProject({ mode: 'balanced', chapterCount: 1 });
  const paragraphs = Array.from({ length: 30 }, (_, index) => `Paragraph ${index}${' water'.repeat(50)}.`);
  ai.contextTokens = 4096;
  ai.respondTo(chapterDraftPrompt, paragraphs.join('\n\n'));
  ai.respondTo(chapterRevisionPrompt, ({ input }) =>
    String(/<draft>\n([^]*)\n<\/draft>/.exec(input)?.[1]).toUpperCase(),
  );

  await runTask({ type: 'draft' });

  expect(await readChapterTexts(workspace, projectId)).toEqual([paragraphs.join('\n').toUpperCase()]);
});

it('continues a chapter that was cut off', async () => {
  const { workspace, ai, projectId, runTask } = await openProject({ chapterCount: 1 });
  ai.respondTo(chapterDraftPrompt, new TruncatedText('Water runs'), ' downhill.');

  await runTask({ type: 'draft' });

  expect(await readChapterTexts(workspace, projectId)).toEqual(['Water runs downhill.']);
});

it('resumes a cut-off chapter from its completed calls', async () => {
  const { workspace, ai, projectId, runTask } = await openProject({ chapterCount: 1 });
  ai.respondTo(chapterDraftPrompt, new TruncatedText('Water runs'), new AiError('unreachable'), ' downhill.');
  await runTask({ type: 'draft' });

  await runTask({ type: 'draft' });

  expect(await readChapterTexts(workspace, projectId)).toEqual(['Water runs downhill.']);
});

it('saves no chapter whose output never ends', async () => {
  const { workspace, ai, projectId, runTask } = await openProject();
  ai.respondTo(chapterDraftPrompt, new TruncatedText('And then '));

  expect(await runTask({ type: 'draft' })).toMatchObject({ status: 'failed', errorCode: 'output_truncated' });
  expect(await readChapterTexts(workspace, projectId)).toEqual([]);
});

it('removes a URL that the model supplied from memory', async () => {
  const { workspace, ai, projectId, runTask } = await openProject({ chapterCount: 1 });
  ai.respondTo(chapterDraftPrompt, 'See [a study](https://invented.example/study).');

  await runTask({ type: 'draft' });

  expect(await readChapterTexts(workspace, projectId)).toEqual(['See a study.']);
});

it('reuses the saved draft when a failed run is started again', async () => {
  const { ai, runTask } = await openProject({ mode: 'balanced', chapterCount: 1 });
  ai.respondTo(chapterRevisionPrompt, new AiError('timeout'), describeCall);
  await runTask({ type: 'draft' });

  await runTask({ type: 'draft' });

  expect(ai.calls.map(describeCall)).toEqual(['Draft 1', 'Revision 1', 'Revision 1']);
});

it('drafts only an added chapter, and keeps the user’s edits to the others', async () => {
  const { workspace, projectId, chapters, runTask } = await openProject({ chapterCount: 1 });
  await runTask({ type: 'draft' });
  const [block] = await listPageBlocks(workspace.database, chapters[0].id);
  await editBlockText(workspace, block.id, 'My own words');
  await saveOutline(workspace, projectId, [...chapters, { id: createId(), title: 'Added', plan: '' }], chapters);

  await runTask({ type: 'draft' });

  expect(await readChapterTexts(workspace, projectId)).toEqual(['My own words', 'Draft 2']);
});

it('shares one Markdown file in outline order, with footnotes numbered across chapters', async () => {
  const { workspace, projectId, chapters, runTask } = await openProject();
  await runTask({ type: 'draft' });
  for (const { id, title } of chapters) await appendMarkdown(workspace, id, `Fact[^1]\n\n[^1]: On ${title}`);
  await saveOutline(workspace, projectId, [...chapters].reverse(), chapters);

  await shareManuscript(workspace, await readProject(workspace, projectId));

  const [{ name, bytes }] = workspace.platform.shareSheet.sharedFiles;
  expect(name).toBe('Storage.md');
  expect(Buffer.from(bytes).toString()).toBe(
    '# Storage\n\n# Title 2\n\nDraft 2\n\nFact[^1]\n\n# Title 1\n\nDraft 1\n\nFact[^2]\n\n[^1]: On Title 2\n[^2]: On Title 1\n',
  );
});

it('lists a deleted project again when its page is restored', async () => {
  const { workspace, projectId } = await openProject();
  const project = await readProject(workspace, projectId);
  await trashProject(workspace, project);
  expect(await listProjects(workspace.database)).toEqual([]);

  await restorePage(workspace, project.pageId);

  expect(await listProjects(workspace.database)).toEqual([project]);
});

it('adds and removes a project with the sample workspace', async () => {
  const { workspace } = await openProject();
  const listTitles = async () => (await listProjects(workspace.database)).map(({ title }) => title);

  await addSampleWorkspace(workspace);
  expect(await listTitles()).toEqual(['Storage', 'The Long Night']);

  await removeSampleWorkspace(workspace);
  expect(await listTitles()).toEqual(['Storage']);
});
