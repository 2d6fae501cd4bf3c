import { buildBlockChanges } from '../../domain/blocks/blockDrafts';
import { removeFileExtension } from '../../domain/media/fileNames';
import type { Episode } from '../../domain/podcasts/podcastTypes';
import type { LocalFile } from '../../platform/files';
import { buildAudioDrafts } from '../audio/recordingBlocks';
import { startJob } from '../jobs/jobCommands';
import { importMedia } from '../media/importMedia';
import { buildNewPage } from '../pages/createPage';
import type { Workspace } from '../workspace/Workspace';
import { readDurationSec } from './transcribePodcastAudio';

/** Returns the id of the job, which creates the page when it ends. */
export function startEpisodeSummary(workspace: Workspace, episode: Episode): Promise<string> {
  return startJob(workspace, { type: 'podcast', title: episode.title, input: { type: 'episode', episode } });
}

/** Saves `file` on a new page at once, so that it stays if the job fails. Returns the id of the job. */
export async function startFileSummary(workspace: Workspace, file: LocalFile): Promise<string> {
  await readDurationSec(workspace, file.path);
  const title = removeFileExtension(file.name);
  const page = await buildNewPage(workspace, { title, icon: 'podcast' });
  const { media, change } = await importMedia(workspace, file, { pageId: page.id });
  const blockChanges = buildBlockChanges(page.id, buildAudioDrafts(media.id));
  await workspace.store.commitAction('page.create', [page, change, ...blockChanges]);
  return startJob(workspace, { type: 'podcast', title, input: { type: 'file', mediaId: media.id }, pageId: page.id });
}
