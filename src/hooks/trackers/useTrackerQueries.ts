import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  buildCallsRequest,
  buildFilingsRequest,
  buildQuoteRequest,
  buildSourcesRequest,
  buildSymbolSearchRequest,
  sendMarketRequest,
} from '../../api/marketApi';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Job, Page, Topic, Tracked } from '../../domain/records/recordTypes';
import type {
  CallReference,
  MarketSources,
  Quote,
  SecurityReference,
  Transcript,
} from '../../domain/trackers/marketTypes';
import { selectNewDocuments, type NewDocument } from '../../domain/trackers/newDocuments';
import { isCompany, toSecurityReference } from '../../domain/trackers/securities';
import { readTranscript } from '../../services/trackers/transcripts';
import { findRecord } from '../../storage/replica/recordQueries';
import {
  findLatestAnalysis,
  listTopics,
  listTracked,
  listTranscriptPages,
} from '../../storage/trackers/trackerRepository';
import { useCurrentTime } from '../core/useCurrentTime';
import { useReplicaQuery } from '../core/useReplicaQuery';
import { useMarketData, useMarketDataList, type MarketData } from './useMarketData';

export const PRICE_REFETCH_INTERVAL_MS = 120_000;

export function useWatchlist(): UseQueryResult<Tracked[]> {
  return useReplicaQuery({
    queryKey: ['watchlist'],
    read: ({ database }) => listTracked(database),
    dependsOn: ['tracked'],
  });
}

export function useTopics(): UseQueryResult<Topic[]> {
  return useReplicaQuery({ queryKey: ['topics'], read: ({ database }) => listTopics(database), dependsOn: ['topic'] });
}

/** The data is a tombstone for a deleted topic. */
export function useTopic(topicId: string): UseQueryResult<Topic | null> {
  return useReplicaQuery({
    queryKey: ['topic', topicId],
    read: ({ database }) => findRecord(database, 'topic', topicId),
    dependsOn: ({ record }) => record.id === topicId,
  });
}

export function useTranscriptPages(security: SecurityReference): UseQueryResult<Page[]> {
  return useReplicaQuery({
    queryKey: ['transcriptPages', security],
    read: ({ database }) => listTranscriptPages(database, security),
    dependsOn: ['page', 'tracked'],
  });
}

export function useTranscript(call: CallReference): UseQueryResult<Transcript> {
  return useReplicaQuery({
    queryKey: ['transcript', call],
    read: workspace => readTranscript(workspace, call),
    dependsOn: change => change.entity === 'block' && change.record.pageId === call.documentId,
  });
}

/** Returns the latest analysis of a filing or a call, or null. */
export function useAnalysisJob(security: SecurityReference, documentId: string): Job | null {
  const { data } = useReplicaQuery({
    queryKey: ['analysisJob', security.symbol, documentId],
    read: ({ database }) => findLatestAnalysis(database, security, documentId),
    dependsOn: change =>
      change.entity === 'page' || (change.entity === 'job' && change.record.inputParameters.documentId === documentId),
  });
  return data ?? null;
}

export function useMarketSources(): MarketData<MarketSources> {
  return useMarketData(buildSourcesRequest());
}

export function useQuote(security: SecurityReference): MarketData<Quote> {
  return useMarketData(buildQuoteRequest(security), PRICE_REFETCH_INTERVAL_MS);
}

export function useQuotes(securities: readonly SecurityReference[]): MarketData<Quote>[] {
  return useMarketDataList(securities.map(buildQuoteRequest), PRICE_REFETCH_INTERVAL_MS);
}

export function useSymbolSearch(query: string): UseQueryResult<SecurityReference[]> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['symbolSearch', query],
    queryFn: async ({ signal }) =>
      (await sendMarketRequest(api, buildSymbolSearchRequest(query), signal)).securities.map(toSecurityReference),
    placeholderData: keepPreviousData,
  });
}

export function useNewDocuments(watchlist: readonly SecurityReference[]): NewDocument[] {
  const companies = watchlist.filter(isCompany).map(toSecurityReference);
  const filingLists = useMarketDataList(companies.map(buildFilingsRequest));
  const callLists = useMarketDataList(companies.map(buildCallsRequest));
  const documents = companies.map((security, index) => ({
    security,
    filings: filingLists[index]?.data?.filings ?? [],
    calls: callLists[index]?.data?.calls ?? [],
  }));
  return selectNewDocuments(documents, useCurrentTime());
}
