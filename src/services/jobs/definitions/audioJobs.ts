import type { JobDefinitionLoaders } from '../JobDefinition';

export const audioJobs: JobDefinitionLoaders = {};
