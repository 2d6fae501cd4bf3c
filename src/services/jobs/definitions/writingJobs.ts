import { researchJob } from '../../research/researchJob';
import { writingJob } from '../../writing/writingJob';
import type { JobDefinitionLoaders } from '../JobDefinition';

export const writingJobs: JobDefinitionLoaders = { writing: () => writingJob, research: () => researchJob };
