import { utf8toString } from '@exodus/bytes/utf8.js';
import { WORD_LIST_ASSET, WORD_VECTORS_ASSET, WordVectors } from '../../domain/vectors/wordVectors';
import { getWorkspaceQueryClient } from '../workspace/queryClient';
import type { Workspace } from '../workspace/Workspace';

async function readWordVectors({ platform: { files } }: Workspace): Promise<WordVectors> {
  const [wordBytes, vectorBytes] = await Promise.all([
    files.readAssetBytes(WORD_LIST_ASSET),
    files.readAssetBytes(WORD_VECTORS_ASSET),
  ]);
  const components = new Int8Array(vectorBytes.buffer, vectorBytes.byteOffset, vectorBytes.length);
  return new WordVectors(utf8toString(wordBytes).split('\n'), components);
}

/** Reads the bundled word vectors on first use and keeps them. A failed read is tried again by the next call. */
export function loadWordVectors(workspace: Workspace): Promise<WordVectors> {
  return getWorkspaceQueryClient(workspace).ensureQueryData({
    queryKey: ['wordVectors'],
    queryFn: () => readWordVectors(workspace),
    gcTime: Infinity,
  });
}
