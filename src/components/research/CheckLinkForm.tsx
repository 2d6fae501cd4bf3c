import type { ReactElement } from 'react';
import { researchFieldsSchema, splitUrls } from '../../domain/research/researchFields';
import { useServerForm } from '../../hooks/core/useServerForm';
import { Button, FormTextField, urlFieldProps } from '../common';

const fieldsSchema = researchFieldsSchema.pick({ pastedUrls: true });

export function CheckLinkForm({ onSubmit }: { onSubmit(urls: string[]): void }): ReactElement {
  const form = useServerForm({
    schema: fieldsSchema,
    defaultValues: { pastedUrls: '' },
    async onSubmit({ pastedUrls }) {
      onSubmit(splitUrls(pastedUrls));
      form.reset();
    },
  });

  return (
    <>
      <FormTextField
        {...urlFieldProps}
        control={form.control}
        name="pastedUrls"
        label="A link of your own"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      {form.formState.isDirty && <Button isCompact variant="secondary" label="Check link" onPress={form.submit} />}
    </>
  );
}
