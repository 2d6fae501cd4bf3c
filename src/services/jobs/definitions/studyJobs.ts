import type { JobDefinitionLoaders } from '../JobDefinition';

export const studyJobs: JobDefinitionLoaders = {};
