import type { UseQueryResult } from '@tanstack/react-query';
import { readKnowledgeGaps, type KnowledgeGaps } from '../../services/graph/readKnowledgeGaps';
import { readExtraction, type Extraction } from '../../storage/search/conceptRepository';
import { useIndexQuery } from '../search/useIndexQuery';

export function useExtraction(pageId: string): UseQueryResult<Extraction> {
  return useIndexQuery({
    stage: 'extraction',
    queryKey: ['extraction', pageId],
    read: ({ database }) => readExtraction(database, pageId),
  });
}

export function useKnowledgeGaps(): UseQueryResult<KnowledgeGaps> {
  return useIndexQuery({ stage: 'extraction', queryKey: ['knowledgeGaps'], read: readKnowledgeGaps });
}
