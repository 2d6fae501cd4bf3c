import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DiscardGuard, FormError, FormTextField, Screen } from '../../components/common';
import { SourcePicker } from '../../components/trackers/topics/SourcePicker';
import { useWorkspace } from '../../context/WorkspaceContext';
import { topicFormSchema } from '../../domain/trackers/topics';
import { useServerForm } from '../../hooks/core/useServerForm';
import { goBack, replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { saveTopic } from '../../services/trackers/topics';

export function TopicFormScreen({ route }: RouteProps<'TopicForm'>): ReactElement {
  const { topic } = route.params;
  const workspace = useWorkspace();
  const form = useServerForm({
    schema: topicFormSchema,
    defaultValues: {
      keywordsText: topic?.keywords.join(', ') ?? '',
      name: topic?.name ?? '',
      sourceIds: topic?.sources.length ? topic.sources : null,
    },
    async onSubmit(values) {
      const topicId = await saveTopic(workspace, values, topic?.id);
      if (topic) goBack();
      else replaceScreen('Topic', { topicId });
    },
  });

  return (
    <Screen
      title={topic ? 'Edit topic' : 'New topic'}
      footer={
        <>
          <FormError message={form.formErrorMessage} />
          <Button label="Save topic" isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="keywordsText"
        label="Keywords"
        placeholder="heat pumps, grid batteries"
        hint="Separate with commas. A story needs just one."
        autoCapitalize="none"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField control={form.control} name="name" label="Name (optional)" returnKeyType="done" />
      <Controller
        control={form.control}
        name="sourceIds"
        render={({ field, fieldState }) => (
          <SourcePicker sourceIds={field.value} errorMessage={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
