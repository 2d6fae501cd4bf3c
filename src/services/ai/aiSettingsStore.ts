import { aiSettingsSchema, defaultAiSettings, type AiSettings } from '../../domain/ai/aiSettings';
import { defineStoredState } from '../workspace/defineStoredState';
import type { Workspace } from '../workspace/Workspace';

export const getAiSettingsStore = defineStoredState<AiSettings>({
  key: 'aiSettings',
  schema: aiSettingsSchema,
  defaultValue: defaultAiSettings,
});

export function readAiSettings(workspace: Workspace): Promise<AiSettings> {
  return getAiSettingsStore(workspace).read();
}

export async function updateAiSettings(
  workspace: Workspace,
  getChanges: (settings: AiSettings) => Partial<AiSettings>,
): Promise<void> {
  await getAiSettingsStore(workspace).update(settings => ({ ...settings, ...getChanges(settings) }));
}
