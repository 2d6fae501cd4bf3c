import { upsertRecord } from '../../domain/records/recordChanges';
import { recordDefaults } from '../../domain/records/recordDefaults';
import { deriveId } from '../../domain/records/recordIds';
import type { Settings } from '../../domain/records/recordTypes';
import { findRecord } from '../../storage/replica/recordQueries';
import type { Workspace } from '../workspace/Workspace';

export type AccountSettings = Pick<Settings, 'theme' | 'mascot'>;

const SETTINGS_ID = deriveId('settings');

export const defaultSettings: AccountSettings = recordDefaults.settings;

export async function readSettings({ database }: Workspace): Promise<AccountSettings> {
  return (await findRecord(database, 'settings', SETTINGS_ID)) ?? defaultSettings;
}

export function updateSettings({ store }: Workspace, fields: Partial<AccountSettings>): Promise<void> {
  return store.commitAction('settings.update', [upsertRecord('settings', SETTINGS_ID, {}, fields)]);
}
