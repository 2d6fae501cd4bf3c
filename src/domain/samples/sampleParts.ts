import { researchSample } from './researchSample';
import type { SamplePart } from './samplePages';
import { tasksSample } from './tasksSample';
import { writingSample } from './writingSample';

/** Everything that "Add sample workspace" adds. */
export const sampleParts: readonly SamplePart[] = [writingSample, tasksSample, researchSample];
