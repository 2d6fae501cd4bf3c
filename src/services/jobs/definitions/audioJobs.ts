import { transcriptionJob } from '../../audio/transcriptionJob';
import { podcastJob } from '../../podcasts/podcastJob';
import type { JobDefinitionLoaders } from '../JobDefinition';

export const audioJobs: JobDefinitionLoaders = {
  podcast: () => podcastJob,
  transcription: () => transcriptionJob,
};
