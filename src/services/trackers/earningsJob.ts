import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { callPartPrompt, callSynthesisPrompt } from '../../agent/prompts/marketPrompts';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { buildAnalysisBlocks, type AnalysisSection } from '../../domain/trackers/analysisBlocks';
import type { Transcript } from '../../domain/trackers/marketTypes';
import { securityReferenceSchema } from '../../domain/trackers/securities';
import { formatTurns } from '../../domain/trackers/transcripts';
import { condenseToFit } from '../jobs/condenseToFit';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { hasSampleSources } from './marketData';
import { buildNotesSubpage } from './securityPages';
import { readTranscript } from './transcripts';

const inputSchema = z.object({
  security: securityReferenceSchema,
  documentId: z.string(),
  title: z.string(),
  isPasted: z.boolean(),
});
const pointsSchema = z.object({ points: z.array(z.string()) });
const synthesisSchema = z.object({
  takeaways: z.array(z.string()),
  guidance: z.array(z.string()),
  tone: z.enum(['Confident', 'Optimistic', 'Neutral', 'Cautious', 'Defensive']),
  toneEvidence: z.string(),
});

const STEP_COUNT = 3;

const callParts: Record<keyof Transcript, { title: string; name: string; focus: string }> = {
  presentation: {
    title: 'Presentation',
    name: 'presentation',
    focus: 'the results, their causes, the strategy and all guidance',
  },
  questionsAndAnswers: {
    title: 'Q&A',
    name: 'Q&A',
    focus: 'what the analysts asked, what management answered, any new guidance, and the questions that it avoided',
  },
};

async function analyzePart(
  context: JobContext,
  transcript: Transcript,
  key: keyof Transcript,
): Promise<AnalysisSection> {
  const { title, name, focus } = callParts[key];
  const text = await condenseToFit(context, formatTurns(transcript[key]), { key, purpose: focus });
  const { points } = await context.runStep(key, `Analyzing the ${name}`, pointsSchema, async () => {
    if (text === '') return { points: [] };
    const variables = { focus, transcript: wrapAsData('transcript', text) };
    return generateObject(await context.getAiClient(), callPartPrompt, variables, pointsSchema, {
      signal: context.signal,
    });
  });
  return {
    title,
    points,
    emptyMessage: text === '' ? `The transcript has no ${name}.` : `Nothing stood out in the ${name}.`,
  };
}

function buildSynthesisSections({
  takeaways,
  guidance,
  tone,
  toneEvidence,
}: z.infer<typeof synthesisSchema>): AnalysisSection[] {
  return [
    { title: 'Summary', points: takeaways, emptyMessage: 'Nothing stood out in this call.' },
    { title: 'Guidance', points: guidance, emptyMessage: 'Management gave no guidance.' },
    { title: 'Tone', points: [`${tone}. ${toneEvidence}`], emptyMessage: '' },
  ];
}

export const earningsJob = defineJob(inputSchema, async (context, call) => {
  const { workspace, job, signal, getAiClient, runStep, setProgress } = context;
  const transcript = await readTranscript(workspace, call, signal);

  const presentation = await analyzePart(context, transcript, 'presentation');
  setProgress(1 / STEP_COUNT);
  const questions = await analyzePart(context, transcript, 'questionsAndAnswers');
  setProgress(2 / STEP_COUNT);

  const allNotes = [presentation, questions].map(({ title, points }) => [title, ...points].join('\n')).join('\n\n');
  const notes = await condenseToFit(context, allNotes, { key: 'synthesis', purpose: 'takeaways, guidance and tone' });
  return runStep('synthesis', 'Weighing guidance and tone', z.string(), async step => {
    const variables = { notes: wrapAsData('notes', notes) };
    const synthesis = await generateObject(await getAiClient(), callSynthesisPrompt, variables, synthesisSchema, {
      signal,
    });
    const blocks = buildAnalysisBlocks([...buildSynthesisSections(synthesis), presentation, questions], {
      kind: 'transcript',
      isSample: !call.isPasted && (await hasSampleSources(workspace)),
      text: formatTurns([...transcript.presentation, ...transcript.questionsAndAnswers]),
    });
    const pageId = deriveResultPageId(job.id);
    step.addChanges(
      await buildNotesSubpage(workspace, call.security, { pageId, blocks, title: job.title, icon: 'bank-outline' }),
    );
    return pageId;
  });
});
