import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { getDefaultProviderSettings } from '../../agent/providers/providers';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { ProviderId, ProviderSettings } from '../../domain/ai/aiSettings';
import {
  getProviderFieldsSchema,
  maskApiKey,
  normalizeEndpointUrl,
  type ProviderFields,
} from '../../domain/ai/providerFields';
import { readApiKey } from '../../services/ai/providerKeys';
import { chooseDefaultModels, saveProvider, testProvider, type ProviderSetup } from '../../services/ai/providerSetup';
import { useRunOperation } from '../core/useRunOperation';

export interface ProviderForm {
  control: Control<ProviderFields>;
  /** The masked key that is saved for the entered endpoint. Empty when there is none. */
  maskedKey: string;
  settings: ProviderSettings;
  testStatus: 'idle' | 'pending' | 'success' | 'error';
  testError: unknown;
  changeSettings(changes: Partial<ProviderSettings>): void;
  resetTest(): void;
  /** Validates the fields, then calls `onValid`. */
  submitSetup(onValid: (setup: ProviderSetup) => void): void;
  testConnection(): void;
  /** Tests the connection first, unless the current values were already tested. */
  saveSetup(): void;
}

export function useProviderForm(
  providerId: ProviderId,
  savedSettings: ProviderSettings | undefined,
  onSaved: () => void,
): ProviderForm {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const savedEndpointUrl = savedSettings?.endpointUrl ?? null;
  const { data: savedMaskedKey = '' } = useQuery({
    queryKey: ['maskedApiKey', providerId, savedEndpointUrl],
    queryFn: () => readApiKey(workspace, providerId, savedEndpointUrl).then(apiKey => apiKey && maskApiKey(apiKey)),
    gcTime: 0,
  });
  const form = useForm<ProviderFields>({
    resolver: zodResolver(getProviderFieldsSchema(providerId, savedMaskedKey !== '')),
    defaultValues: { endpointUrl: savedEndpointUrl ?? '', apiKey: '' },
  });

  // The models of one endpoint mean nothing at another.
  const endpointUrl = providerId === 'custom' ? normalizeEndpointUrl(form.watch('endpointUrl')) : null;
  const [draftSettings, setDraftSettings] = useState(savedSettings);
  const settings =
    draftSettings?.endpointUrl === endpointUrl ? draftSettings : getDefaultProviderSettings(providerId, endpointUrl);

  const connectionTest = useMutation({
    async mutationFn(setup: ProviderSetup): Promise<ProviderSetup> {
      const completeSetup = { ...setup, settings: await chooseDefaultModels(workspace, setup) };
      setDraftSettings(completeSetup.settings);
      await testProvider(workspace, completeSetup);
      return completeSetup;
    },
  });

  function submitSetup(onValid: (setup: ProviderSetup) => void): void {
    void form.handleSubmit(({ apiKey }) => onValid({ providerId, settings, newApiKey: apiKey }))();
  }

  function commitSetup(setup: ProviderSetup): void {
    runOperation(() => saveProvider(workspace, setup).then(onSaved));
  }

  return {
    control: form.control,
    maskedKey: endpointUrl === savedEndpointUrl ? savedMaskedKey : '',
    settings,
    testStatus: connectionTest.status,
    testError: connectionTest.error,
    resetTest: connectionTest.reset,
    submitSetup,
    changeSettings(changes) {
      setDraftSettings({ ...settings, ...changes });
      connectionTest.reset();
    },
    testConnection: () => submitSetup(connectionTest.mutate),
    saveSetup: () =>
      submitSetup(setup =>
        connectionTest.isIdle ? connectionTest.mutate(setup, { onSuccess: commitSetup }) : commitSetup(setup),
      ),
  };
}
