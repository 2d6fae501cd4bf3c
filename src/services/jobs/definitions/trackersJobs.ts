import { earningsJob } from '../../trackers/earningsJob';
import { filingJob } from '../../trackers/filingJob';
import type { JobDefinitionLoaders } from '../JobDefinition';

export const trackersJobs: JobDefinitionLoaders = {
  filing: () => filingJob,
  earnings: () => earningsJob,
};
