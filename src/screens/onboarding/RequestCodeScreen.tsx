import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { emailFieldProps, serverUrlFieldProps } from '../../components/account/fieldProps';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { Button, FormError, FormTextField } from '../../components/common';
import { usePlatform } from '../../context/ServicesContext';
import { emailSchema, serverUrlSchema } from '../../domain/account/accountFields';
import { useServerForm } from '../../hooks/core/useServerForm';
import type { AuthRoutes } from '../../navigation/routes/onboardingRoutes';
import { sendSignInCode } from '../../services/session/authenticate';

const schema = z.object({ email: emailSchema, serverUrl: serverUrlSchema });

export function RequestCodeScreen({ navigation, route }: StackScreenProps<AuthRoutes, 'RequestCode'>): ReactElement {
  const { email, serverUrl, resetsPassword } = route.params;
  const { defaultServerUrl } = usePlatform();
  const form = useServerForm({
    schema,
    defaultValues: { email, serverUrl },
    async onSubmit(address) {
      await sendSignInCode(address);
      navigation.navigate('EnterCode', { ...address, resetsPassword });
    },
  });

  return (
    <OnboardingScreen
      title={resetsPassword ? 'Reset your password' : 'Sign in with a code'}
      subtitle="We’ll email you a 6-digit code."
      footer={<Button label="Send code" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...emailFieldProps}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {(serverUrl === '' || serverUrl !== defaultServerUrl) && (
        <FormTextField control={form.control} name="serverUrl" label="Server address" {...serverUrlFieldProps} />
      )}
    </OnboardingScreen>
  );
}
