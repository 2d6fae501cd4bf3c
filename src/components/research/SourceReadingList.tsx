import type { ReactElement } from 'react';
import type { SourceReading } from '../../domain/research/researchSteps';
import { formatCount } from '../../domain/text/formatCount';
import { getHostName } from '../../domain/text/getHostName';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { Icon, ListGroup, ListRow, type ListRowProps } from '../common';

function describeReading({ url, passages, failureMessage }: SourceReading): Partial<ListRowProps> {
  if (failureMessage !== null) return { icon: 'web-off', tone: 'amber', subtitle: `Skipped. ${failureMessage}` };
  return passages.length > 0
    ? { icon: 'web', tone: 'blue', subtitle: `${getHostName(url)} · ${formatCount(passages.length, 'passage')}` }
    : { icon: 'web', tone: 'neutral', subtitle: `${getHostName(url)} · nothing relevant` };
}

/** The pages that a research job has read so far. */
export function SourceReadingList({ readings }: { readings: readonly SourceReading[] }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListGroup label="Sources">
      {readings.map((reading, index) => (
        <ListRow
          key={index}
          title={reading.title}
          {...describeReading(reading)}
          hasChevron={false}
          trailing={<Icon name="open-in-new" size={18} />}
          onPress={() => openUrl(reading.url)}
        />
      ))}
    </ListGroup>
  );
}
