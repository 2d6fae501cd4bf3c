import { summaryJob } from '../../summary/summaryJob';
import { synthesisJob } from '../../synthesis/synthesisJob';
import type { JobDefinitionLoaders } from '../JobDefinition';
import { audioJobs } from './audioJobs';
import { studyJobs } from './studyJobs';
import { trackersJobs } from './trackersJobs';
import { writingJobs } from './writingJobs';

export const jobDefinitions: JobDefinitionLoaders = {
  summary: () => summaryJob,
  synthesis: () => synthesisJob,
  ...audioJobs,
  ...studyJobs,
  ...trackersJobs,
  ...writingJobs,
};
