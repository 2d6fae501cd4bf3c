import dayjs from 'dayjs';
import { orderBy } from 'es-toolkit';
import { formatCalendarDay } from '../dates/formatDates';
import type { EarningsCall, Filing, SecurityReference } from './marketTypes';

export interface CompanyDocuments {
  security: SecurityReference;
  filings: readonly Filing[];
  calls: readonly EarningsCall[];
}

export type NewDocument = { security: SecurityReference; documentId: string; day: string } & (
  { filing: Filing } | { call: EarningsCall }
);

const NEW_DOCUMENT_DAYS = 35;

/** Returns the filings and calls of the last five weeks, newest first. */
export function selectNewDocuments(companies: readonly CompanyDocuments[], nowMs: number): NewDocument[] {
  const firstDay = formatCalendarDay(dayjs(nowMs).subtract(NEW_DOCUMENT_DAYS, 'day'));
  const documents = companies.flatMap(({ security, filings, calls }): NewDocument[] => [
    ...filings.map(filing => ({ security, documentId: filing.accessionNumber, day: filing.filingDate, filing })),
    ...calls.flatMap(call =>
      call.publishedAt ? { security, documentId: call.id, day: formatCalendarDay(call.publishedAt), call } : [],
    ),
  ]);
  return orderBy(
    documents.filter(({ day }) => day >= firstDay),
    ['day'],
    ['desc'],
  );
}
