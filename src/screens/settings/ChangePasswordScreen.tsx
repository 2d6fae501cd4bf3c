import type { ReactElement } from 'react';
import { z } from 'zod';
import { currentPasswordFieldProps, newPasswordFieldProps } from '../../components/account/fieldProps';
import { Button, FormError, FormTextField, Screen } from '../../components/common';
import { passwordSchema } from '../../domain/account/accountFields';
import { showToast } from '../../hooks/core/toasts';
import { useServerForm } from '../../hooks/core/useServerForm';
import { useChangePassword } from '../../hooks/settings/useAccount';
import { goBack } from '../../navigation/navigator';

const schema = z.object({ currentPassword: passwordSchema, newPassword: passwordSchema });

export function ChangePasswordScreen(): ReactElement {
  const changePassword = useChangePassword();
  const form = useServerForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword(values);
      showToast('Password changed', { kind: 'success' });
      goBack();
    },
  });

  return (
    <Screen
      title="Change password"
      subtitle="Your other devices will have to sign in again."
      footer={<Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...currentPasswordFieldProps}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        {...newPasswordFieldProps}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
