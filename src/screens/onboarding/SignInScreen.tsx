import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CredentialsFields, credentialsSchema } from '../../components/account/CredentialsFields';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { BackButton, Banner, Button, ListGroup, ListRow } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useServerForm } from '../../hooks/core/useServerForm';
import type { AuthRoutes } from '../../navigation/routes/onboardingRoutes';
import { signInWithPassword } from '../../services/session/authenticate';

export function SignInScreen({ navigation, route }: StackScreenProps<AuthRoutes, 'SignIn'>): ReactElement {
  const services = useServices();
  const expiredAccount = route.params?.expiredAccount;
  const form = useServerForm({
    schema: credentialsSchema,
    defaultValues: {
      email: expiredAccount?.email ?? '',
      password: '',
      serverUrl: expiredAccount?.serverUrl ?? services.platform.defaultServerUrl,
    },
    onSubmit: credentials => signInWithPassword(services, credentials),
  });

  function openCodeRequest(resetsPassword: boolean): void {
    const { email, serverUrl } = form.getValues();
    navigation.navigate('RequestCode', { email, serverUrl, resetsPassword });
  }

  return (
    <OnboardingScreen
      title="Welcome back"
      subtitle="Sign in to open your notebook."
      leading={<BackButton onPress={() => navigation.popTo('Welcome')} />}
      footer={<Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      {expiredAccount && (
        <Banner
          icon="lock-clock"
          message="You were signed out. Your unsent changes are safe on this device and will sync after you sign in."
        />
      )}
      <CredentialsFields form={form} />
      <ListGroup label="Other ways in">
        <ListRow icon="email-fast-outline" title="Email me a sign-in code" onPress={() => openCodeRequest(false)} />
        <ListRow icon="lock-reset" tone="violet" title="I forgot my password" onPress={() => openCodeRequest(true)} />
      </ListGroup>
    </OnboardingScreen>
  );
}
