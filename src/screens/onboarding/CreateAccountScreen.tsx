import type { ReactElement } from 'react';
import { CredentialsFields, credentialsSchema } from '../../components/account/CredentialsFields';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { Button } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useServerForm } from '../../hooks/core/useServerForm';
import { createAccount } from '../../services/session/authenticate';

export function CreateAccountScreen(): ReactElement {
  const services = useServices();
  const form = useServerForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '', serverUrl: services.platform.defaultServerUrl },
    onSubmit: credentials => createAccount(services, credentials),
  });

  return (
    <OnboardingScreen
      stepNumber={1}
      title="Create your account"
      subtitle="It keeps your notebook the same on every device."
      footer={<Button label="Create account" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <CredentialsFields form={form} isNewAccount />
    </OnboardingScreen>
  );
}
