import type { JobDefinitionLoaders } from '../JobDefinition';

export const writingJobs: JobDefinitionLoaders = {};
