import { pageThemes, type PageTheme } from '../../constants/pageThemes';
import { defaultSettings, readSettings, type AccountSettings } from '../../services/settings/accountSettings';
import { useReplicaQuery } from '../core/useReplicaQuery';

export function useSettings(): AccountSettings {
  const { data } = useReplicaQuery({ queryKey: ['settings'], read: readSettings, dependsOn: ['settings'] });
  return data ?? defaultSettings;
}

export function usePageTheme(): PageTheme {
  return pageThemes[useSettings().theme];
}
