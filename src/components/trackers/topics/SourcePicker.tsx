import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { spacing } from '../../../constants/theme';
import type { MarketFeed } from '../../../domain/trackers/marketTypes';
import { useMarketSources } from '../../../hooks/trackers/useTrackerQueries';
import { Banner, Checkbox, ListGroup, ListRow, ListSkeleton, Toggle } from '../../common';

interface SourcePickerProps {
  /** Null selects every source. */
  sourceIds: string[] | null;
  errorMessage?: string;
  onChange(sourceIds: string[] | null): void;
}

const kindLabels: Record<MarketFeed['kind'], string> = { news: 'News', social: 'Social' };

export function SourcePicker({ sourceIds, errorMessage, onChange }: SourcePickerProps): ReactElement {
  const { data, error, refetch } = useMarketSources();
  if (!data && !error) return <ListSkeleton />;
  if (!data)
    return (
      <Banner
        message="The sources didn’t load. You can choose them later."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );

  const feeds = data.feeds.filter(feed => feed.supportsTopics);
  const allIds = feeds.map(feed => feed.id);
  const selectedIds = sourceIds?.filter(id => allIds.includes(id)) ?? allIds;

  function toggleFeed({ id }: MarketFeed): void {
    const nextIds = xor(selectedIds, [id]);
    onChange(nextIds.length === allIds.length ? null : nextIds);
  }

  return (
    <>
      <ListGroup label="Sources">
        <ListRow
          title="All sources"
          control={
            <Toggle label="All sources" isOn={sourceIds === null} onChange={isOn => onChange(isOn ? null : [])} />
          }
        />
      </ListGroup>
      {errorMessage !== undefined && <Banner tone="rose" message={errorMessage} />}
      {Object.entries(kindLabels).map(([kind, label]) => {
        const kindFeeds = feeds.filter(feed => feed.kind === kind);
        if (kindFeeds.length === 0) return null;
        return (
          <ListGroup key={kind} label={label} dividerInset={spacing.lg}>
            {kindFeeds.map(feed => (
              <ListRow
                key={feed.id}
                title={feed.name}
                control={
                  <Checkbox
                    label={feed.name}
                    isChecked={selectedIds.includes(feed.id)}
                    onChange={() => toggleFeed(feed)}
                  />
                }
              />
            ))}
          </ListGroup>
        );
      })}
    </>
  );
}
