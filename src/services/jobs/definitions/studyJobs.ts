import { translationJob } from '../../translator/translationJob';
import type { JobDefinitionLoaders } from '../JobDefinition';

export const studyJobs: JobDefinitionLoaders = { translation: () => translationJob };
