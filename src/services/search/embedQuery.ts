import { WORD_VECTOR_MODEL_ID } from '../../domain/vectors/wordVectors';
import type { Workspace } from '../workspace/Workspace';
import { loadWordVectors } from './loadWordVectors';

const MIN_RELEVANT_SIMILARITY = 0.5;

export interface QueryEmbedding {
  modelId: string;
  vector: Int8Array;
  minRelevantSimilarity: number;
}

/** Returns null when `query` has no words that the model knows. */
export async function embedQuery(
  workspace: Workspace,
  query: string,
  _signal?: AbortSignal,
): Promise<QueryEmbedding | null> {
  const vector = (await loadWordVectors(workspace)).embedText(query);
  return vector && { modelId: WORD_VECTOR_MODEL_ID, vector, minRelevantSimilarity: MIN_RELEVANT_SIMILARITY };
}
