import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, DiscardGuard, FormError, FormTextField, Screen } from '../../components/common';
import { useWorkspace } from '../../context/WorkspaceContext';
import { pastedTranscriptSchema } from '../../domain/trackers/transcripts';
import { useServerForm } from '../../hooks/core/useServerForm';
import { replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';
import { savePastedTranscript } from '../../services/trackers/transcripts';

export function PasteTranscriptScreen({ route: { params: security } }: RouteProps<'PasteTranscript'>): ReactElement {
  const workspace = useWorkspace();
  const form = useServerForm({
    schema: pastedTranscriptSchema,
    defaultValues: { title: '', text: '' },
    onSubmit: async values => replaceScreen('EarningsCall', await savePastedTranscript(workspace, security, values)),
  });

  return (
    <Screen
      title="Paste a transcript"
      subtitle={`It’s saved with your ${security.symbol} notes.`}
      footer={<Button label="Save transcript" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError message={form.formErrorMessage} />
      <FormTextField
        control={form.control}
        name="title"
        label="Call name"
        placeholder="Second quarter"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Transcript"
        placeholder="Operator: Good morning, and welcome…"
        hint="Each speaker’s name needs a colon after it, or a line of its own."
        multiline
        autoCorrect={false}
        style={styles.transcript}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !form.isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  transcript: { height: 240 },
});
