import type { ReactElement } from 'react';
import { SearchSuggestions } from '../../components/ai/SearchSuggestions';
import { AppText, Button, EmptyState, ListGroup, ListRow, QueryBoundary, Screen } from '../../components/common';
import { JobProgressCard } from '../../components/jobs/JobProgressCard';
import { JobStepsCard } from '../../components/jobs/JobStepsCard';
import { StepsCard, type StepItem } from '../../components/jobs/StepsCard';
import { SourceReadingList } from '../../components/research/SourceReadingList';
import type { Job } from '../../domain/records/recordTypes';
import { researchInputSchema, type PlannedQuestion } from '../../domain/research/researchSteps';
import { formatCount } from '../../domain/text/formatCount';
import { useJob } from '../../hooks/jobs/useJobs';
import { useResearchProgress } from '../../hooks/research/useResearch';
import { goBack, openPage, replaceScreen } from '../../navigation/navigator';
import type { RouteProps } from '../../navigation/routeTypes';

function buildPlanStep({ question, isFollowUp, resultCount }: PlannedQuestion, job: Job): StepItem {
  const details = [isFollowUp && 'Follow-up', resultCount !== null && formatCount(resultCount, 'result')];
  const status = resultCount !== null || job.status === 'done' ? 'done' : 'pending';
  return { key: question, label: question, detail: details.filter(Boolean).join(' · '), status };
}

function RunDetails({ job }: { job: Job }): ReactElement {
  const { questions = [], readings = [], suggestionsHtmls = [] } = useResearchProgress(job.id).data ?? {};
  const readCount = readings.filter(({ failureMessage }) => failureMessage === null).length;

  return (
    <>
      <AppText variant="sheetTitle">{job.title}</AppText>
      {job.status === 'done' && job.resultPageId === null ? (
        <ListGroup>
          <ListRow
            icon="magnify-close"
            tone="neutral"
            title="No sources found"
            subtitle="Try other words, or paste links to read."
          />
        </ListGroup>
      ) : (
        <JobProgressCard
          job={job}
          detail={`${formatCount(readCount, 'source')} read`}
          hasActions={job.status !== 'done'}
        />
      )}
      {questions.length > 0 && (
        <StepsCard title="Plan" steps={questions.map(question => buildPlanStep(question, job))} />
      )}
      <JobStepsCard key={String(job.status === 'done')} job={job} />
      {readings.length > 0 && <SourceReadingList readings={readings} />}
      {suggestionsHtmls.map((html, index) => (
        <SearchSuggestions key={index} html={html} />
      ))}
    </>
  );
}

function ResultButton({ job: { resultPageId, inputParameters } }: { job: Job }): ReactElement {
  if (resultPageId)
    return <Button icon="file-document-outline" label="Open report" onPress={() => openPage(resultPageId)} />;
  const question = researchInputSchema.safeParse(inputParameters).data?.question;
  return <Button label="Edit the question" onPress={() => replaceScreen('Research', { question })} />;
}

export function ResearchRunScreen({ route }: RouteProps<'ResearchRun'>): ReactElement {
  const jobQuery = useJob(route.params.jobId);

  return (
    <Screen
      title="Research"
      titleStyle="inline"
      footer={jobQuery.data?.status === 'done' && <ResultButton job={jobQuery.data} />}
    >
      <QueryBoundary query={jobQuery}>
        {job =>
          job ? (
            <RunDetails job={job} />
          ) : (
            <EmptyState
              icon="web"
              tone="neutral"
              title="This research was removed"
              message="Its report is still in your notebook."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
