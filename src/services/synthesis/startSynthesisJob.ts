import { upperFirst } from 'es-toolkit';
import { z } from 'zod';
import { startJob } from '../jobs/jobCommands';
import type { Workspace } from '../workspace/Workspace';

const MAX_CONCEPT_LENGTH = 200;

export const synthesisFieldsSchema = z.object({
  concept: z
    .string()
    .trim()
    .min(1, 'Name a concept from your notes.')
    .max(MAX_CONCEPT_LENGTH, `Use up to ${MAX_CONCEPT_LENGTH} characters.`),
});

export function startSynthesisJob(workspace: Workspace, concept: string): Promise<string> {
  // A name with its own capitals, such as "mRNA", keeps them.
  const title = concept === concept.toLowerCase() ? upperFirst(concept) : concept;
  return startJob(workspace, { type: 'synthesis', title, input: { concept } });
}
