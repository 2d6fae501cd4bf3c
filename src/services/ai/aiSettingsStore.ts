import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { aiSettingsSchema, defaultAiSettings, type AiSettings } from '../../domain/ai/aiSettings';
import type { Observable } from '../../platform/device';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { defineWorkspaceService } from '../workspace/Workspace';

export interface AiSettingsStore {
  /** `settings` is null until the first read ends. */
  state: Observable<{ settings: AiSettings | null }>;
  readSettings(): Promise<AiSettings>;
  updateSettings(getChanges: (settings: AiSettings) => Partial<AiSettings>): Promise<void>;
}

const aiSettingsPreference: Preference<AiSettings> = {
  key: 'aiSettings',
  schema: aiSettingsSchema,
  defaultValue: defaultAiSettings,
};

export const getAiSettingsStore = defineWorkspaceService((workspace): AiSettingsStore => {
  const state = createStore<{ settings: AiSettings | null }>(() => ({ settings: null }));
  const mutex = new Mutex();

  async function loadSettings(): Promise<AiSettings> {
    const cachedSettings = state.getState().settings;
    if (cachedSettings) return cachedSettings;
    const settings = await readPreference(workspace.preferences, aiSettingsPreference);
    state.setState({ settings });
    return settings;
  }

  const readSettings = (): Promise<AiSettings> => mutex.runExclusive(loadSettings);
  workspace.runInBackground('Read AI settings', readSettings);

  return {
    state,
    readSettings,
    updateSettings: getChanges =>
      mutex.runExclusive(async () => {
        const previousSettings = await loadSettings();
        const settings = { ...previousSettings, ...getChanges(previousSettings) };
        await writePreference(workspace.preferences, aiSettingsPreference, settings);
        state.setState({ settings });
      }),
  };
});
