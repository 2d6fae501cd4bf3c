import { formatMarketDate } from '../../domain/trackers/formatMarketDates';
import type { CallReference, Filing, SecurityReference } from '../../domain/trackers/marketTypes';
import { startJob } from '../jobs/jobCommands';
import type { Workspace } from '../workspace/Workspace';

export function startFilingAnalysis(
  workspace: Workspace,
  security: SecurityReference,
  filing: Filing,
): Promise<string> {
  return startJob(workspace, {
    type: 'filing',
    title: `${security.symbol} ${filing.form} analysis (${formatMarketDate(filing.filingDate)})`,
    input: { security, documentId: filing.accessionNumber },
  });
}

export function startEarningsAnalysis(workspace: Workspace, call: CallReference): Promise<string> {
  return startJob(workspace, {
    type: 'earnings',
    title: `${call.security.symbol} call analysis (${call.title})`,
    input: { ...call },
    pageId: call.isPasted ? call.documentId : null,
  });
}
