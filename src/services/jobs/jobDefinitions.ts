import { transcriptionJob } from '../audio/transcriptionJob';
import { podcastJob } from '../podcasts/podcastJob';
import { researchJob } from '../research/researchJob';
import { summaryJob } from '../summary/summaryJob';
import { synthesisJob } from '../synthesis/synthesisJob';
import { earningsJob } from '../trackers/earningsJob';
import { filingJob } from '../trackers/filingJob';
import { translationJob } from '../translator/translationJob';
import { writingJob } from '../writing/writingJob';
import type { JobDefinitionLoaders } from './JobDefinition';

export const jobDefinitions: JobDefinitionLoaders = {
  earnings: () => earningsJob,
  filing: () => filingJob,
  podcast: () => podcastJob,
  research: () => researchJob,
  summary: () => summaryJob,
  synthesis: () => synthesisJob,
  transcription: () => transcriptionJob,
  translation: () => translationJob,
  writing: () => writingJob,
};
