import { useQuery } from '@tanstack/react-query';
import type { AiCapabilities } from '../../agent/AiClient';
import { useWorkspace } from '../../context/WorkspaceContext';
import { sourceLabels, type AiSettings, type AiSourceId } from '../../domain/ai/aiSettings';
import { getAiSettingsStore } from '../../services/ai/aiSettingsStore';
import { findAiClient } from '../../services/ai/getAiClient';
import { useObservable } from '../core/useObservable';

export interface AiSource {
  isLoaded: boolean;
  isConfigured: boolean;
  sourceId: AiSourceId | null;
  /** Such as "On-device" or "OpenAI". Null without a source. */
  label: string | null;
  capabilities: AiCapabilities;
}

const NO_CAPABILITIES: AiCapabilities = { embeddings: false, transcription: false, webSearch: false };

/** Returns this device's AI settings, or null while they load. */
export function useAiSettings(): AiSettings | null {
  const settingsStore = getAiSettingsStore(useWorkspace());
  const settings = useObservable(settingsStore, state => state);
  return useObservable(settingsStore.isLoaded, isLoaded => isLoaded) ? settings : null;
}

export function useAiSource(): AiSource {
  const workspace = useWorkspace();
  const settings = useAiSettings();
  const sourceId = settings?.sourceId ?? null;
  const { data: capabilities = NO_CAPABILITIES, isPending } = useQuery({
    queryKey: ['aiCapabilities', settings],
    queryFn: async () => (await findAiClient(workspace))?.capabilities ?? NO_CAPABILITIES,
    placeholderData: previousCapabilities => previousCapabilities,
    staleTime: Infinity,
  });
  return {
    isLoaded: settings !== null && !isPending,
    isConfigured: sourceId !== null,
    sourceId,
    label: sourceId && sourceLabels[sourceId],
    capabilities,
  };
}
