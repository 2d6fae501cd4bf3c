import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getProviderCapabilities } from '../../agent/providers/providers';
import { aiSources } from '../../constants/aiSources';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { providerIds, sourceLabels, type AiSourceId } from '../../domain/ai/aiSettings';
import { useAiSettings } from '../../hooks/ai/useAiSource';
import { useOnDeviceSupport } from '../../hooks/ai/useOnDeviceSupport';
import { openScreen } from '../../navigation/navigator';
import { AppText, Badge, Card, Icon, IconTile, ListSkeleton, Touchable } from '../common';
import { CapabilityBadges, type SourceCapabilities } from './CapabilityBadges';

interface SourceCardProps {
  sourceId: AiSourceId;
  /** Replaces the source's description. */
  detail?: string | null;
  capabilities: SourceCapabilities;
}

function SourceCard({ sourceId, detail, capabilities }: SourceCardProps): ReactElement {
  const styles = useStyles();
  const isInUse = useAiSettings()?.sourceId === sourceId;
  const { icon, tone, description } = aiSources[sourceId];
  return (
    <Touchable onPress={() => openScreen('AiSource', { sourceId })}>
      <Card style={[styles.card, isInUse && styles.selectedCard]}>
        <View style={styles.titleRow}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View style={styles.fill}>
            <AppText variant="rowTitle">{sourceLabels[sourceId]}</AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {detail ?? description}
            </AppText>
          </View>
          {isInUse ? <Badge icon="check" label="In use" /> : <Icon name="chevron-right" size={20} />}
        </View>
        <CapabilityBadges capabilities={capabilities} />
      </Card>
    </Touchable>
  );
}

export function AiSourceList(): ReactElement {
  const styles = useStyles();
  const settings = useAiSettings();
  const { hasSystemModel, canRunModelFiles, canTranscribe } = useOnDeviceSupport();
  if (!settings) return <ListSkeleton rowCount={5} />;

  const hasModel = hasSystemModel || settings.modelFile !== null;
  const missingModelDetail = canRunModelFiles
    ? 'Private and free. Needs a model file on this device.'
    : 'This device can’t run a language model.';
  return (
    <View style={styles.list}>
      <SourceCard
        sourceId="onDevice"
        detail={hasModel ? settings.modelFile?.name : missingModelDetail}
        capabilities={{ text: hasModel, embeddings: true, transcription: canTranscribe, webSearch: false }}
      />
      {providerIds.map(providerId => (
        <SourceCard
          key={providerId}
          sourceId={providerId}
          detail={settings.providers[providerId]?.modelId}
          capabilities={{ text: true, ...getProviderCapabilities(providerId, settings.providers[providerId]) }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  card: { gap: 10, padding: spacing.md },
  selectedCard: { borderColor: colors.primary },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
