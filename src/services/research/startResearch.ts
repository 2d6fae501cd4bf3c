import { UserFacingError } from '../../domain/errors';
import { splitUrls, type ResearchFields } from '../../domain/research/researchFields';
import { truncateToLine } from '../../domain/text/truncateToLine';
import { startJob } from '../jobs/jobCommands';
import type { Workspace } from '../workspace/Workspace';
import { canSearchWeb } from './searchSources';

const MAX_TITLE_LENGTH = 150;

export async function startResearch(workspace: Workspace, { question, pastedUrls }: ResearchFields): Promise<string> {
  const urls = splitUrls(pastedUrls);
  const canSearch = await canSearchWeb(workspace);
  if (!canSearch && urls.length === 0) throw new UserFacingError('Paste at least one link to read.');
  const title = truncateToLine(question, MAX_TITLE_LENGTH);
  return startJob(workspace, { type: 'research', title, input: { question, urls, canSearch } });
}
