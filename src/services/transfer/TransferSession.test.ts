import { range } from 'es-toolkit';
import { openTestWorkspace } from '../../../test/support/openTestWorkspace';
import { readPagesByPath } from '../../../test/support/transfer';
import { listLivePages } from '../../storage/transfer/transferRepository';
import { getTransferSession, type TransferSession, type TransferStep } from './TransferSession';

const PARAGRAPH_COUNT = 500;

function getStep<Phase extends TransferStep['phase']>(session: TransferSession, expectedPhase: Phase) {
  const { step } = session.state.getState();
  if (step.phase !== expectedPhase) throw new Error(`phase is ${step.phase}, expected ${expectedPhase}`);
  return step as Extract<TransferStep, { phase: Phase }>;
}

async function pickLongNote() {
  const workspace = await openTestWorkspace();
  jest.spyOn(workspace.platform, 'logError').mockImplementation();
  const file = await workspace.platform.pickers.selectFile('Long.md', '', range(PARAGRAPH_COUNT).join('\n\n'));
  return { workspace, file, session: getTransferSession(workspace) };
}

it('imports one whole copy on a retry after the disk filled up halfway', async () => {
  const { workspace, file, session } = await pickLongNote();
  const { store } = workspace;
  const commitAction = store.commitAction.bind(store);
  const commitSpy = jest
    .spyOn(store, 'commitAction')
    .mockImplementationOnce(commitAction)
    .mockRejectedValue(new Error('Disk is full'));
  await session.previewImport([file], 'markdown');
  await session.confirmImport(getStep(session, 'importPreview').plan);
  commitSpy.mockRestore();

  await getStep(session, 'failed').retry?.();

  expect(await listLivePages(workspace.database)).toHaveLength(1);
  expect((await readPagesByPath(workspace))['']?.blocks).toHaveLength(PARAGRAPH_COUNT);
});

it('keeps the picked file for a retry of the preview', async () => {
  const { workspace, file, session } = await pickLongNote();
  jest.spyOn(workspace.platform.files, 'appendBytes').mockRejectedValueOnce(new Error('Disk is full'));
  await session.previewImport([file], 'markdown');

  await getStep(session, 'failed').retry?.();

  expect(session.state.getState().step.phase).toBe('importPreview');
});

it('offers no retry for a refusal', async () => {
  const session = getTransferSession(await openTestWorkspace());

  await session.startMarkdownExport({ pageId: null, includesSubPages: true });

  expect(getStep(session, 'failed').retry).toBeNull();
});
