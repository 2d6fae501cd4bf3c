import dayjs from 'dayjs';
import { z } from 'zod';
import { generateObject, generateText } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { processInParts } from '../../agent/processInParts';
import { actionItemsPrompt, meetingSummaryPrompt } from '../../agent/prompts/audioPrompts';
import { buildActionItemFields, type ActionItem } from '../../domain/audio/actionItems';
import { resolveActionItems, spokenTasksSchema } from '../../domain/audio/resolveActionItems';
import { formatNumberedLines, readTranscriptLines } from '../../domain/audio/transcriptLines';
import { formatCalendarDay } from '../../domain/dates/formatDates';
import { escapeInline } from '../../domain/inline/parseInline';
import { getBlockText } from '../../domain/pages/pageText';
import { updateRecord, type RecordChange } from '../../domain/records/recordChanges';
import { deriveId } from '../../domain/records/recordIds';
import type { Recording } from '../../domain/records/recordTypes';
import { findRecord } from '../../storage/replica/recordQueries';
import { condenseToFit } from '../jobs/condenseToFit';
import type { JobContext } from '../jobs/JobDefinition';
import type { Workspace } from '../workspace/Workspace';
import { buildMissingBlocks } from './recordingBlocks';

function appendNotes(transcript: string, notes: string): string {
  return notes.trim() ? `${transcript}\n\nNotes typed during the meeting:\n${notes}` : transcript;
}

async function findActionItems(context: JobContext, recording: Recording): Promise<ActionItem[]> {
  const { getAiClient, runStep, signal } = context;
  const client = await getAiClient();
  const lines = readTranscriptLines(recording);
  const meetingDay = formatCalendarDay(recording.recordedAt ?? recording.updatedAt);

  const answers = await processInParts(client, appendNotes(formatNumberedLines(lines), recording.notes), part => {
    const variables = {
      meetingDay: dayjs(meetingDay).format('dddd, MMMM D, YYYY'),
      meeting: wrapAsData('meeting', part.text),
    };
    return runStep(`actionItems:${part.key}`, 'Finding action items', spokenTasksSchema, () =>
      generateObject(client, actionItemsPrompt, variables, spokenTasksSchema, { signal }),
    );
  });
  const tasks = answers.flatMap(answer => answer.tasks);
  return resolveActionItems(tasks, lines, meetingDay);
}

async function writeSummary(context: JobContext, { transcript, notes }: Recording): Promise<string> {
  const { getAiClient, runStep, signal } = context;
  const purpose = 'a summary of what the meeting reported, decided and left open';
  const text = await condenseToFit(context, appendNotes(transcript, notes), { key: 'read', purpose });
  const summary = await runStep('summary', 'Writing the summary', z.string(), async () =>
    generateText(await getAiClient(), meetingSummaryPrompt, { meeting: wrapAsData('meeting', text) }, { signal }),
  );
  return summary.trim();
}

/** Adds `summary` to the meeting's page. It replaces an earlier summary only if the user has not edited that. */
async function buildSummaryBlocks(
  workspace: Workspace,
  recording: Recording,
  summary: string,
): Promise<RecordChange[]> {
  if (!recording.pageId) return [];
  const content = { text: escapeInline(summary) };
  const blockId = deriveId('meetingSummary', recording.id);
  const block = await findRecord(workspace.database, 'block', blockId);
  if (block) {
    const isEdited = block.deletedAt !== null || getBlockText(block) !== escapeInline(recording.summary);
    return isEdited ? [] : [updateRecord('block', blockId, { content })];
  }
  return buildMissingBlocks(workspace, recording.pageId, [
    { id: deriveId('meetingSummaryHeading', recording.id), fields: { type: 'h2', content: { text: 'Summary' } } },
    { id: blockId, fields: { type: 'text', content } },
  ]);
}

export async function summarizeMeeting(context: JobContext, recording: Recording): Promise<void> {
  const { workspace, runStep, setProgress } = context;
  const actionItems = await findActionItems(context, recording);
  setProgress(0.85);
  const summary = await writeSummary(context, recording);
  setProgress(1);

  await runStep('saveSummary', 'Saving the summary', z.null(), async step => {
    step.addChanges([updateRecord('recording', recording.id, { summary, ...buildActionItemFields(actionItems) })]);
    step.addChanges(await buildSummaryBlocks(workspace, recording, summary));
    return null;
  });
}
