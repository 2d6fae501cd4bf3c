import type { AiErrorCode } from '../../agent/AiError';
import { useAiSettings } from '../../hooks/ai/useAiSource';
import { openScreen } from '../../navigation/navigator';
import { openAiSettings } from './SetUpAi';

const SETTINGS_ERROR_CODES: readonly string[] = [
  'timeout',
  'model_not_found',
  'model_unavailable',
  'input_too_long',
  'unsupported',
] satisfies AiErrorCode[];

/** Returns the action that opens the setting behind `errorCode`, or undefined when no setting can fix it. */
export function useAiFixAction(errorCode: string | null): { label: string; onPress(): void } | undefined {
  const sourceId = useAiSettings()?.sourceId;
  if (errorCode === 'not_configured' && !sourceId) return { label: 'Set up AI', onPress: openAiSettings };
  if (errorCode === 'key_refused' && sourceId && sourceId !== 'onDevice') {
    return { label: 'Fix key', onPress: () => openScreen('AiSource', { sourceId }) };
  }
  return SETTINGS_ERROR_CODES.includes(errorCode ?? '') ? { label: 'AI settings', onPress: openAiSettings } : undefined;
}
