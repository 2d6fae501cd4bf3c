import type { JobDefinitionLoaders } from '../JobDefinition';
import { audioJobs } from './audioJobs';
import { studyJobs } from './studyJobs';
import { trackersJobs } from './trackersJobs';
import { writingJobs } from './writingJobs';

export const jobDefinitions: JobDefinitionLoaders = { ...audioJobs, ...studyJobs, ...trackersJobs, ...writingJobs };
