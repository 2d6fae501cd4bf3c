import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openAiSettings, SetUpAiBanner } from '../../components/ai/SetUpAi';
import { Badge, DestinationScreen, IconButton, TileGrid, Touchable, type GridTile } from '../../components/common';
import { SearchButton } from '../../components/search/SearchButton';
import { ChatHeroCard } from '../../components/studio/ChatHeroCard';
import { LatestJobCard } from '../../components/studio/LatestJobCard';
import { studioToolGroups, type StudioTool } from '../../components/studio/studioTools';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { aiSources } from '../../constants/aiSources';
import { sizes } from '../../constants/theme';
import { sourceLabels } from '../../domain/ai/aiSettings';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { openScreen } from '../../navigation/navigator';

export function StudioScreen(): ReactElement {
  const { isLoaded, sourceId } = useAiSource();

  function buildTile({ route, needsAi, ...appearance }: StudioTool): GridTile {
    const detail = needsAi && isLoaded && !sourceId ? 'Set up AI' : undefined;
    return { ...appearance, detail, onPress: () => openScreen(route) };
  }

  const sourceBadge = sourceId && (
    <Touchable aria-label={`AI source: ${sourceLabels[sourceId]}`} onPress={openAiSettings} style={styles.sourceTarget}>
      <Badge tone="green" icon={aiSources[sourceId].icon} label={sourceLabels[sourceId]} />
    </Touchable>
  );

  return (
    <DestinationScreen
      title="AI Studio"
      titleAccessory={sourceBadge}
      actions={
        <>
          <IconButton icon="progress-check" label="Jobs" onPress={() => openScreen('Jobs')} />
          <SearchButton />
        </>
      }
    >
      <SyncBanner />
      <SetUpAiBanner message="Some tools need an AI source." />
      <ChatHeroCard />
      <LatestJobCard />
      {studioToolGroups.map(({ label, tools }) => (
        <TileGrid key={label} label={label} tiles={tools.map(buildTile)} />
      ))}
    </DestinationScreen>
  );
}

const styles = StyleSheet.create({
  sourceTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
