import type { ReactElement } from 'react';
import { ListSkeleton, Screen } from '../../components/common';
import { sourceLabels } from '../../domain/ai/aiSettings';
import { useAiSettings } from '../../hooks/ai/useAiSource';
import type { RouteProps } from '../../navigation/routeTypes';
import { OnDeviceScreen } from './OnDeviceScreen';
import { ProviderScreen } from './ProviderScreen';

/** Sets up one AI source. Onboarding and Settings both show it. */
export function AiSourceScreen({ route }: Pick<RouteProps<'AiSource'>, 'route'>): ReactElement {
  const { sourceId } = route.params;
  const settings = useAiSettings();
  if (!settings) {
    return (
      <Screen title={sourceLabels[sourceId]}>
        <ListSkeleton />
      </Screen>
    );
  }
  if (sourceId === 'onDevice') return <OnDeviceScreen modelFile={settings.modelFile} />;
  return <ProviderScreen providerId={sourceId} savedSettings={settings.providers[sourceId]} />;
}
