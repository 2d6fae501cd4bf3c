import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { KeyValueStore } from '../../platform/storage';
import { readPreference, writePreference, type Preference } from '../../storage/preferences';
import { showErrorToast } from './toasts';

export interface PreferenceState<Value> {
  /** The default value until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  setValue(value: Value): void;
}

function useStoredPreference<Value>(
  storage: KeyValueStore,
  queryClient: QueryClient,
  preference: Preference<Value>,
): PreferenceState<Value> {
  const queryKey = ['preference', preference.key];
  const { data, isPending } = useQuery(
    { queryKey, queryFn: () => readPreference(storage, preference), staleTime: Infinity, gcTime: Infinity },
    queryClient,
  );
  return {
    value: data === undefined ? preference.defaultValue : data,
    isLoaded: !isPending,
    setValue(value) {
      queryClient.setQueryData(queryKey, value);
      writePreference(storage, preference, value).catch(showErrorToast);
    },
  };
}

/** A preference of the signed-in account on this device. */
export function usePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  return useStoredPreference(useWorkspace().preferences, useQueryClient(), preference);
}

/** A preference of the device, which outlives sign-out. */
export function useDevicePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  const { deviceStorage, queryClient } = useServices();
  return useStoredPreference(deviceStorage, queryClient, preference);
}
