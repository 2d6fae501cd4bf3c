import { useState, type ReactElement } from 'react';
import { SetUpAiBanner } from '../../components/ai/SetUpAi';
import { ConfirmSheet, ListGroup, ListRow, ListSkeleton, QueryBoundary, Screen, Toggle } from '../../components/common';
import { IndexProgressCard } from '../../components/search/IndexProgressCard';
import { ProviderEmbeddingsGroup } from '../../components/search/ProviderEmbeddingsGroup';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { usePreference } from '../../hooks/core/usePreference';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { queryExpansionPreference, useIndexProgress } from '../../hooks/search/useSearchSettings';
import { rebuildIndex } from '../../services/search/indexStatus';

const EXPANSION_LABEL = 'Try other wordings';

export function SearchSettingsScreen(): ReactElement {
  const progressQuery = useIndexProgress();
  const runOperation = useRunOperation();
  const { isConfigured } = useAiSource();
  const expansion = usePreference(queryExpansionPreference);
  const [isConfirmingRebuild, setIsConfirmingRebuild] = useState(false);

  return (
    <Screen title="Search">
      <QueryBoundary query={progressQuery} loadingState={<ListSkeleton rowCount={2} />}>
        {progress => <IndexProgressCard progress={progress} onRebuild={() => setIsConfirmingRebuild(true)} />}
      </QueryBoundary>
      <SetUpAiBanner message="The options below need AI." />
      <ListGroup label="With AI" footnote="Only what you type in search is sent to your AI source.">
        <ListRow
          icon="creation-outline"
          tone="violet"
          title={EXPANSION_LABEL}
          subtitle="Also searches for synonyms"
          control={
            <Toggle
              label={EXPANSION_LABEL}
              isOn={isConfigured && expansion.value}
              disabled={!isConfigured}
              onChange={expansion.setValue}
            />
          }
        />
      </ListGroup>
      <ProviderEmbeddingsGroup />
      {isConfirmingRebuild && (
        <ConfirmSheet
          title="Rebuild the search index?"
          message="Your pages don’t change, and search keeps working meanwhile. If sharper search is on, every page is sent to your provider again."
          confirmLabel="Rebuild"
          onConfirm={() => runOperation(rebuildIndex)}
          onClose={() => setIsConfirmingRebuild(false)}
        />
      )}
    </Screen>
  );
}
