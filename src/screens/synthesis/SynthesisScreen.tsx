import type { ReactElement } from 'react';
import { SetUpAiBanner } from '../../components/ai/SetUpAi';
import { Button, FormError, FormTextField, ListGroup, Screen } from '../../components/common';
import { KnowledgeGapsSection } from '../../components/graph/KnowledgeGapsSection';
import { JobResultRow } from '../../components/jobs/JobRow';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useAiSource } from '../../hooks/ai/useAiSource';
import { useRunOperation } from '../../hooks/core/useRunOperation';
import { useServerForm } from '../../hooks/core/useServerForm';
import { useJobs } from '../../hooks/jobs/useJobs';
import { openScreen } from '../../navigation/navigator';
import { startSynthesisJob, synthesisFieldsSchema } from '../../services/synthesis/startSynthesisJob';

const MAX_RECENT_JOBS = 4;

export function SynthesisScreen(): ReactElement {
  const workspace = useWorkspace();
  const runOperation = useRunOperation();
  const { isConfigured } = useAiSource();
  const { data: jobs = [] } = useJobs({ type: 'synthesis' });

  async function startSynthesis(concept: string): Promise<void> {
    openScreen('Job', { jobId: await startSynthesisJob(workspace, concept) });
  }
  const form = useServerForm({
    schema: synthesisFieldsSchema,
    defaultValues: { concept: '' },
    onSubmit: ({ concept }) => startSynthesis(concept),
  });

  return (
    <Screen title="Synthesis" subtitle="Turn scattered notes into one cited page.">
      <SetUpAiBanner message="Writing a concept page needs AI." />
      {isConfigured && (
        <>
          <FormTextField
            control={form.control}
            name="concept"
            label="Concept"
            placeholder="A topic, a person or a question"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <FormError message={form.formErrorMessage} />
          <Button
            icon="creation-outline"
            label="Write concept page"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      )}
      {jobs.length > 0 && (
        <ListGroup label="Recent">
          {jobs.slice(0, MAX_RECENT_JOBS).map(job => (
            <JobResultRow key={job.id} job={job} />
          ))}
        </ListGroup>
      )}
      <KnowledgeGapsSection
        onSynthesize={isConfigured ? concept => runOperation(() => startSynthesis(concept)) : undefined}
      />
    </Screen>
  );
}
