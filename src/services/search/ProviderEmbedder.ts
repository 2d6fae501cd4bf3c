import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AiClient } from '../../agent/AiClient';
import { quantizeVector } from '../../domain/vectors/vectorMath';
import { WORD_VECTOR_MODEL_ID } from '../../domain/vectors/wordVectors';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import {
  buildPassageVectorStatement,
  deleteOtherVectors,
  listUnembeddedPassages,
} from '../../storage/search/vectorRepository';
import { findAiClient } from '../ai/getAiClient';
import { defineWorkspaceService, type Workspace } from '../workspace/Workspace';
import { getVectorIndex } from './VectorIndex';

const BATCH_SIZE = 32;

/** Consent names one model, so choosing another provider never sends it the notebook without a new opt-in. */
const approvedModelPreference: Preference<string | null> = {
  key: 'approvedEmbeddingModelId',
  schema: z.string().nullable(),
  defaultValue: null,
};

interface EmbeddingModel {
  modelId: string;
  client: AiClient;
}

/** Returns the AI source's embedding model if the user has opted in to it. */
export async function findApprovedModel(workspace: Workspace): Promise<EmbeddingModel | null> {
  const modelId = await readPreference(workspace.preferences, approvedModelPreference);
  if (modelId === null) return null;
  const client = await findAiClient(workspace);
  return client?.embeddingModelId === modelId ? { modelId, client } : null;
}

/** Keeps provider vectors beside the bundled ones, which still serve the graph and offline search. */
class ProviderEmbedder {
  /** `error` is the failure that stopped the last run. */
  readonly state = createStore<{ error: unknown }>(() => ({ error: null }));
  private readonly mutex = new Mutex();
  private abortController = new AbortController();

  constructor(private readonly workspace: Workspace) {
    workspace.onClose(() => this.abortController.abort());
  }

  /** Opts in to the current AI source's model, or out. Vectors of any other provider model are deleted. */
  setEnabled(isEnabled: boolean): Promise<void> {
    const { workspace } = this;
    this.abortController.abort();
    return this.mutex.runExclusive(async () => {
      this.abortController = new AbortController();
      const modelId = isEnabled ? ((await findAiClient(workspace))?.embeddingModelId ?? null) : null;
      await writePreference(workspace.preferences, approvedModelPreference, modelId);
      await deleteOtherVectors(workspace.database, [WORD_VECTOR_MODEL_ID, ...(modelId ? [modelId] : [])]);
      this.state.setState({ error: null });
    });
  }

  /** Sends the passages that lack a provider vector. Does nothing offline or without an opt-in. */
  embedPendingPassages(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { signal } = this.abortController;
      this.state.setState({ error: null });
      try {
        let hasMore = true;
        while (hasMore && !signal.aborted) hasMore = await this.embedBatch(signal);
      } catch (error) {
        if (!signal.aborted) this.state.setState({ error });
      }
    });
  }

  private async embedBatch(signal: AbortSignal): Promise<boolean> {
    const { database, platform } = this.workspace;
    const model = await findApprovedModel(this.workspace);
    if (!model || !platform.network.getState().isConnected) return false;
    const passages = await listUnembeddedPassages(database, model.modelId, BATCH_SIZE);
    if (passages.length === 0) return false;

    const vectors = await model.client.embedTexts(
      passages.map(({ text }) => text),
      signal,
    );
    await database.executeBatch(
      passages.map(({ id }, index) =>
        buildPassageVectorStatement(model.modelId, id, quantizeVector(vectors[index] ?? [])),
      ),
    );
    getVectorIndex(this.workspace).invalidate();
    return true;
  }
}

export const getProviderEmbedder = defineWorkspaceService(workspace => new ProviderEmbedder(workspace));
