import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { usePlatform } from '../../context/ServicesContext';
import { emailSchema, passwordSchema, serverUrlSchema } from '../../domain/account/accountFields';
import type { ServerForm } from '../../hooks/core/useServerForm';
import type { PasswordCredentials } from '../../services/session/authenticate';
import { Button, FormError, FormTextField } from '../common';
import { currentPasswordFieldProps, emailFieldProps, newPasswordFieldProps, serverUrlFieldProps } from './fieldProps';

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema, serverUrl: serverUrlSchema });

interface CredentialsFieldsProps {
  form: ServerForm<PasswordCredentials>;
  isNewAccount?: boolean;
}

export function CredentialsFields({ form, isNewAccount }: CredentialsFieldsProps): ReactElement {
  const { defaultServerUrl } = usePlatform();
  const [showsServerUrl, setShowsServerUrl] = useState(
    defaultServerUrl === '' || form.getValues('serverUrl') !== defaultServerUrl,
  );

  return (
    <>
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...emailFieldProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...(isNewAccount ? newPasswordFieldProps : currentPasswordFieldProps)}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {showsServerUrl ? (
        <FormTextField
          control={form.control}
          name="serverUrl"
          label="Server address"
          hint="The Sheaf server that keeps your account."
          {...serverUrlFieldProps}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
      ) : (
        <Button
          isCompact
          variant="plain"
          icon="server-outline"
          label="Use my own server"
          onPress={() => setShowsServerUrl(true)}
        />
      )}
    </>
  );
}
