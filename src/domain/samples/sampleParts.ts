import { researchSample } from './researchSample';
import type { SamplePart } from './samplePages';
import { tasksSample } from './tasksSample';

/** Everything that "Add sample workspace" adds. */
export const sampleParts: readonly SamplePart[] = [tasksSample, researchSample];
