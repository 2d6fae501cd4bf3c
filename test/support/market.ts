import type { MarketRequest } from '../../src/api/marketApi';
import type { FilingDocument, SecurityReference } from '../../src/domain/trackers/marketTypes';
import type { Workspace } from '../../src/services/workspace/Workspace';
import { ResponseCache } from '../../src/storage/trackers/ResponseCache';

export const acme: SecurityReference = { symbol: 'ACME', assetClass: 'stock', name: 'Acme Inc.' };

export const cacheStatus = { asOf: '2027-01-08T12:00:00.000Z', isStale: false };

/** The keys of `textsByItem` are a part and an item, such as "I.1A". */
export function buildFilingDocument(form: string, textsByItem: Record<string, string>): FilingDocument {
  const sections = Object.entries(textsByItem).map(([key, text]) => {
    const [part = '', item = ''] = key.split('.');
    return { part, item, label: `Part ${part}, Item ${item}`, title: '', text };
  });
  const filing = {
    form,
    accessionNumber: '0000000001-27-000001',
    filingDate: '2027-01-04',
    reportDate: '',
    itemTitles: [],
    url: 'https://edgar.test/main.htm',
  };
  return { ...cacheStatus, filing, sections };
}

/** Stores `data` as if the device had loaded it while it was online. */
export function cacheMarketData<Data>({ preferences }: Workspace, { path }: MarketRequest<Data>, data: Data) {
  return new ResponseCache(preferences).writeResponse(path, data);
}
