import { SignatureBuckets } from '../../domain/vectors/SignatureBuckets';
import { findCandidateIds, type SignatureSet } from '../../domain/vectors/signatures';
import { getDotProduct, getNorm } from '../../domain/vectors/vectorMath';
import type { SqlDatabase } from '../../platform/storage';
import { isScopeRestricted, type PageScope } from '../../storage/search/pageScope';
import {
  findVectors,
  loadSignatures,
  type StoredVector,
  type VectorLevel,
} from '../../storage/search/vectorRepository';
import { defineWorkspaceService } from '../workspace/Workspace';

const MIN_CANDIDATES_PER_RESULT = 20;
const CANDIDATE_FRACTION = 0.015;

export interface VectorMatch extends Pick<StoredVector, 'pageId' | 'passageId'> {
  /** Cosine similarity. */
  similarity: number;
}

interface NearestOptions {
  modelId: string;
  level: VectorLevel;
  scope?: PageScope;
  limit: number;
  /** Scans only about this many likely signatures, which bounds the cost and can miss a neighbour. */
  maxScanCount?: number;
}

const bucketsBySet = new WeakMap<SignatureSet, SignatureBuckets>();

function getBuckets(signatureSet: SignatureSet): SignatureBuckets {
  const buckets = bucketsBySet.get(signatureSet) ?? new SignatureBuckets(signatureSet);
  bucketsBySet.set(signatureSet, buckets);
  return buckets;
}

export function rankBySimilarity(queryVector: Int8Array, vectors: readonly StoredVector[]): VectorMatch[] {
  const queryNorm = getNorm(queryVector);
  return vectors
    .map(({ pageId, passageId, vector, norm }) => ({
      pageId,
      passageId,
      similarity: Math.min(1, getDotProduct(queryVector, vector) / (queryNorm * norm)),
    }))
    .sort((left, right) => right.similarity - left.similarity);
}

/** Nearest-neighbour search. Only signatures stay in memory; the full vectors of the candidates are read from SQLite. */
class VectorIndex {
  private signatureSets = new Map<string, SignatureSet>();

  constructor(private readonly database: SqlDatabase) {}

  /** Must be called after vectors are written, and after a page enters or leaves the trash. */
  invalidate(): void {
    this.signatureSets = new Map();
  }

  async findNearest(queryVector: Int8Array, options: NearestOptions): Promise<VectorMatch[]> {
    const { limit, maxScanCount } = options;
    const allSignatures = await this.getSignatures(options);
    const signatureSet = maxScanCount
      ? getBuckets(allSignatures).selectNearby(queryVector, maxScanCount)
      : allSignatures;
    const candidateCount = Math.max(
      limit * MIN_CANDIDATES_PER_RESULT,
      Math.ceil(signatureSet.ids.length * CANDIDATE_FRACTION),
    );
    const candidateIds = findCandidateIds(signatureSet, queryVector, candidateCount);
    return rankBySimilarity(queryVector, await findVectors(this.database, candidateIds)).slice(0, limit);
  }

  private async getSignatures({ modelId, level, scope = {} }: NearestOptions): Promise<SignatureSet> {
    if (isScopeRestricted(scope)) return loadSignatures(this.database, { modelId, level, scope });
    // A load that overlaps `invalidate` stores its result in the discarded map.
    const { signatureSets } = this;
    const key = `${level} ${modelId}`;
    const signatureSet = signatureSets.get(key) ?? (await loadSignatures(this.database, { modelId, level, scope }));
    signatureSets.set(key, signatureSet);
    return signatureSet;
  }
}

export const getVectorIndex = defineWorkspaceService(({ database, store, onClose }) => {
  const vectorIndex = new VectorIndex(database);
  onClose(
    store.subscribe(({ records }) => {
      if (records.some(({ entity }) => entity === 'page')) vectorIndex.invalidate();
    }),
  );
  return vectorIndex;
});
