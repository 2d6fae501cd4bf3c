import type { ReactElement } from 'react';
import { z } from 'zod';
import { currentPasswordFieldProps } from '../../components/account/fieldProps';
import { AppText, Button, FormError, FormTextField, ListGroup, ListRow, Screen } from '../../components/common';
import { passwordSchema } from '../../domain/account/accountFields';
import { useServerForm } from '../../hooks/core/useServerForm';
import { useDeleteAccount } from '../../hooks/settings/useAccount';
import { openScreen } from '../../navigation/navigator';

const schema = z.object({ password: passwordSchema });

export function DeleteAccountScreen(): ReactElement {
  const deleteAccount = useDeleteAccount();
  const form = useServerForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          variant="destructive"
          label="Delete my account for good"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <AppText color="textSecondary">
        This erases every page, recording and file from the server and from this device. It can’t be undone, so export
        anything you want to keep first.
      </AppText>
      <ListGroup>
        <ListRow
          icon="tray-arrow-up"
          tone="green"
          title="Export my notebook"
          onPress={() => openScreen('ImportExport')}
        />
      </ListGroup>
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint="Enter your password to confirm."
        {...currentPasswordFieldProps}
      />
    </Screen>
  );
}
