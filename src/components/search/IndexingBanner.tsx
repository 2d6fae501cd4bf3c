import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import { useIndexProgress } from '../../hooks/search/useSearchSettings';
import { indexStages, type IndexStage } from '../../storage/search/indexQueue';
import { Banner } from '../common';

const MIN_BACKLOG_PAGE_COUNT = 50;

/** Warns that results are incomplete while a backlog waits for `stage` or an earlier one. */
export function IndexingBanner({ stage }: { stage: IndexStage }): ReactElement | null {
  const { data: progress } = useIndexProgress();
  if (!progress?.stage || progress.remainingPageCount < MIN_BACKLOG_PAGE_COUNT) return null;
  if (indexStages.indexOf(progress.stage) > indexStages.indexOf(stage)) return null;
  const message = `Still reading ${formatCount(progress.remainingPageCount, 'page')}. More may show up soon.`;
  return <Banner tone="blue" icon="progress-clock" message={message} />;
}
