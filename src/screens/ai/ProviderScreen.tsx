import { useState, type ReactElement } from 'react';
import { ProviderModelRows } from '../../components/ai/ProviderModelRows';
import { Banner, Button, ConfirmSheet, FormTextField, ListGroup, ListRow, Screen } from '../../components/common';
import { sourceLabels, type ProviderId, type ProviderSettings } from '../../domain/ai/aiSettings';
import { getUserMessage } from '../../domain/errors';
import { useProviderForm } from '../../hooks/ai/useProviderForm';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { goBack } from '../../navigation/navigator';
import { removeProvider } from '../../services/ai/providerSetup';

interface ProviderScreenProps {
  providerId: ProviderId;
  savedSettings: ProviderSettings | undefined;
}

export function ProviderScreen({ providerId, savedSettings }: ProviderScreenProps): ReactElement {
  const form = useProviderForm(providerId, savedSettings, goBack);
  const runOperation = useRunOperation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { testStatus } = form;
  const isCustom = providerId === 'custom';
  const label = sourceLabels[providerId];
  const fieldProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    onChange: form.resetTest,
  } as const;

  return (
    <Screen
      title={label}
      subtitle={`The text you give a tool goes straight from this device to ${isCustom ? 'this endpoint' : label}.`}
      footer={
        <Button
          label={testStatus === 'error' ? 'Save anyway' : 'Save and use'}
          disabled={testStatus === 'pending'}
          onPress={form.saveSetup}
        />
      }
    >
      {isCustom && (
        <FormTextField
          {...fieldProps}
          name="endpointUrl"
          label="Address"
          placeholder="192.168.1.20:11434"
          keyboardType="url"
          hint={savedSettings && 'Changing the address clears the saved key.'}
        />
      )}
      <FormTextField
        {...fieldProps}
        secureTextEntry
        name="apiKey"
        label="API key"
        placeholder={form.maskedKey || (isCustom ? 'Optional' : 'Paste your key')}
        hint={form.maskedKey ? 'A key is saved. Paste another to replace it.' : 'Kept in this device’s secure storage.'}
      />
      {testStatus === 'error' && <Banner tone="rose" message={getUserMessage(form.testError)} />}
      {testStatus === 'success' && (
        <Banner tone="green" icon="check-circle-outline" message={`Connected. ${form.settings.modelId} answered.`} />
      )}
      <Button
        variant="secondary"
        icon="connection"
        label="Test connection"
        isLoading={testStatus === 'pending'}
        onPress={form.testConnection}
      />
      <ProviderModelRows providerId={providerId} form={form} />
      {savedSettings && (
        <ListGroup>
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title="Remove from this device"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </ListGroup>
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={`Remove ${isCustom ? 'this endpoint' : label}?`}
          message="Its key and model choices are erased from this device."
          confirmLabel="Remove"
          onConfirm={() => runOperation(workspace => removeProvider(workspace, providerId).then(goBack))}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Screen>
  );
}
