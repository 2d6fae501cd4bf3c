import type { JobDefinitionLoaders } from '../JobDefinition';

export const trackersJobs: JobDefinitionLoaders = {};
