import type { StackScreenProps } from '@react-navigation/stack';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { newPasswordFieldProps } from '../../components/account/fieldProps';
import { OnboardingScreen } from '../../components/account/OnboardingScreen';
import { Banner, Button, FormError, FormTextField } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { passwordSchema, signInCodeSchema } from '../../domain/account/accountFields';
import { showErrorToast, showToast } from '../../hooks/core/toasts';
import { useServerForm } from '../../hooks/core/useServerForm';
import type { AuthRoutes } from '../../navigation/routes/onboardingRoutes';
import { sendSignInCode, signInWithCode } from '../../services/session/authenticate';

export function EnterCodeScreen({ route }: StackScreenProps<AuthRoutes, 'EnterCode'>): ReactElement {
  const { email, serverUrl, resetsPassword } = route.params;
  const services = useServices();
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const setsPassword = resetsPassword || isPasswordRequired;

  const form = useServerForm({
    schema: z.object({ code: signInCodeSchema, newPassword: setsPassword ? passwordSchema : z.string() }),
    defaultValues: { code: '', newPassword: '' },
    async onSubmit({ code, newPassword }) {
      const result = await signInWithCode(services, {
        serverUrl,
        email,
        code,
        newPassword: setsPassword ? newPassword : undefined,
      });
      if (result === 'newPasswordRequired') setIsPasswordRequired(true);
    },
  });
  const resendCode = useMutation({
    mutationFn: () => sendSignInCode({ serverUrl, email }),
    onSuccess: () => showToast('We sent a new code', { kind: 'success' }),
    onError: showErrorToast,
  });

  return (
    <OnboardingScreen
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way. It works for 10 minutes.`}
      footer={
        <Button
          label={setsPassword ? 'Save password and sign in' : 'Sign in'}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        placeholder="6 digits"
      />
      {isPasswordRequired && (
        <Banner
          tone="primary"
          icon="shield-check-outline"
          message="That code is right. This is the first time you have confirmed this address, so choose a new password. Other devices will be signed out."
        />
      )}
      {setsPassword && (
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          {...newPasswordFieldProps}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      )}
      <Button
        isCompact
        variant="plain"
        label="Send a new code"
        isLoading={resendCode.isPending}
        onPress={resendCode.mutate}
      />
    </OnboardingScreen>
  );
}
