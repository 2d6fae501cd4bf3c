import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text/formatCount';
import type { IndexProgress } from '../../services/search/indexStatus';
import type { IndexStage } from '../../storage/search/indexQueue';
import { ListGroup, ListRow } from '../common';
import { ProgressRow } from './ProgressRow';

const stageLabels: Record<IndexStage, string> = {
  text: 'Reading your pages',
  vectors: 'Preparing search by meaning',
  similarity: 'Finding similar pages',
  extraction: 'Finding names and topics',
};

export function IndexProgressCard({
  progress,
  onRebuild,
}: {
  progress: IndexProgress;
  onRebuild(): void;
}): ReactElement {
  const { stage, pageCount, remainingPageCount, fraction } = progress;
  return (
    <ListGroup
      label="On this device"
      footnote="Search works offline and needs no AI. Built-in search by meaning understands English; other languages match by keyword."
    >
      {stage ? (
        <ProgressRow
          title={stageLabels[stage]}
          subtitle={`${formatCount(remainingPageCount, 'page')} to go`}
          fraction={fraction}
        />
      ) : (
        <ListRow
          icon="check-circle-outline"
          tone="green"
          title="Up to date"
          subtitle={`${formatCount(pageCount, 'page')} indexed`}
        />
      )}
      <ListRow icon="refresh" title="Rebuild index" subtitle="If a page is missing from search" onPress={onRebuild} />
    </ListGroup>
  );
}
