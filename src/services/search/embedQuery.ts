import { AiError } from '../../agent/AiError';
import { runWithAbortListener, throwIfAborted } from '../../domain/async/abortSignals';
import { quantizeVector } from '../../domain/vectors/vectorMath';
import { WORD_VECTOR_MODEL_ID } from '../../domain/vectors/wordVectors';
import { getEmbeddedFraction } from '../../storage/search/vectorRepository';
import type { Workspace } from '../workspace/Workspace';
import { loadWordVectors } from './loadWordVectors';
import { findApprovedModel } from './ProviderEmbedder';

const MAX_EMBEDDED_QUERY_LENGTH = 2000;
const MIN_EMBEDDED_FRACTION = 0.9;
const PROVIDER_TIMEOUT_MS = 5000;
const MIN_RELEVANT_WORD_VECTOR_SIMILARITY = 0.5;
/** Cosine ranges differ between provider models, so this errs towards letting the language model judge. */
const MIN_RELEVANT_PROVIDER_SIMILARITY = 0.3;

export interface QueryEmbedding {
  modelId: string;
  vector: Int8Array;
  minRelevantSimilarity: number;
}

/** Returns null when the provider's vectors are not ready, or the provider fails or is slow. */
async function embedWithProvider(
  workspace: Workspace,
  text: string,
  signal?: AbortSignal,
): Promise<QueryEmbedding | null> {
  const model = await findApprovedModel(workspace);
  if (!model || !workspace.platform.network.getState().isConnected) return null;
  const { modelId, client } = model;
  if ((await getEmbeddedFraction(workspace.database, modelId)) < MIN_EMBEDDED_FRACTION) return null;

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, PROVIDER_TIMEOUT_MS);
  try {
    const [vector = []] = await runWithAbortListener(signal, abortRequest, () =>
      client.embedTexts([text], controller.signal),
    );
    return { modelId, vector: quantizeVector(vector), minRelevantSimilarity: MIN_RELEVANT_PROVIDER_SIMILARITY };
  } catch (error) {
    throwIfAborted(signal);
    if (error instanceof AiError || controller.signal.aborted) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

async function embedWithWordVectors(workspace: Workspace, text: string): Promise<QueryEmbedding | null> {
  const vector = (await loadWordVectors(workspace)).embedText(text);
  return (
    vector && { modelId: WORD_VECTOR_MODEL_ID, vector, minRelevantSimilarity: MIN_RELEVANT_WORD_VECTOR_SIMILARITY }
  );
}

/** Returns null when no model can embed `query`. */
export async function embedQuery(
  workspace: Workspace,
  query: string,
  signal?: AbortSignal,
): Promise<QueryEmbedding | null> {
  const text = query.slice(0, MAX_EMBEDDED_QUERY_LENGTH);
  return (await embedWithProvider(workspace, text, signal)) ?? embedWithWordVectors(workspace, text);
}
