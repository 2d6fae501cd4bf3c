import type { ReactElement } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getUserMessage } from '../../domain/errors';
import { researchFieldsSchema } from '../../domain/research/researchFields';
import { useFormRecovery } from '../../hooks/core/useFormRecovery';
import { useServerForm } from '../../hooks/core/useServerForm';
import { useCanSearchWeb } from '../../hooks/research/useResearch';
import { openScreen } from '../../navigation/navigator';
import { startResearch } from '../../services/research/startResearch';
import { Banner, Button, DiscardGuard, FormError, FormTextField, urlFieldProps } from '../common';
import { NoSearchBanner } from './NoSearchBanner';

export function ResearchForm({ initialQuestion }: { initialQuestion: string }): ReactElement {
  const workspace = useWorkspace();
  const { data: canSearch, error, refetch } = useCanSearchWeb();
  const form = useServerForm({
    schema: researchFieldsSchema,
    defaultValues: { question: initialQuestion, pastedUrls: '' },
    async onSubmit(fields) {
      openScreen('ResearchRun', { jobId: await startResearch(workspace, fields) });
      form.reset({ question: '', pastedUrls: '' });
    },
  });
  useFormRecovery(`research:${initialQuestion}`, form);

  return (
    <>
      {error && (
        <Banner
          icon="cloud-off-outline"
          message={getUserMessage(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {canSearch === false && <NoSearchBanner />}
      <FormTextField
        multiline
        control={form.control}
        name="question"
        label="Question"
        placeholder="What do you want to find out?"
      />
      <FormTextField
        {...urlFieldProps}
        multiline
        control={form.control}
        name="pastedUrls"
        label="Links to read"
        hint={
          canSearch === false
            ? 'One on each line.'
            : 'Optional, one on each line. They are read as well as search results.'
        }
      />
      <FormError message={form.formErrorMessage} />
      <Button icon="web" label="Start research" isLoading={form.isSubmitting} onPress={form.submit} />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </>
  );
}
