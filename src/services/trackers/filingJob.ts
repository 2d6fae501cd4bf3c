import { z } from 'zod';
import { generateObject } from '../../agent/chains';
import { wrapAsData } from '../../agent/definePrompt';
import { filingSectionPrompt } from '../../agent/prompts/marketPrompts';
import { buildFilingDocumentRequest } from '../../api/marketApi';
import type { BlockDraft } from '../../domain/blocks/blockDrafts';
import { deriveResultPageId } from '../../domain/jobs/deriveResultPageId';
import { buildAnalysisBlocks, type AnalysisSection } from '../../domain/trackers/analysisBlocks';
import {
  filingOutline,
  formatLabelList,
  resolveCitedLabels,
  selectSourceSections,
  type OutlineSection,
} from '../../domain/trackers/filingOutline';
import { formatMarketDate } from '../../domain/trackers/formatMarketDates';
import type { Filing, FilingSection, SecurityReference } from '../../domain/trackers/marketTypes';
import { securityReferenceSchema } from '../../domain/trackers/securities';
import { condenseToFit } from '../jobs/condenseToFit';
import { defineJob, type JobContext } from '../jobs/JobDefinition';
import { hasSampleSources, readMarketDocument } from './marketData';
import { buildNotesSubpage } from './securityPages';

/** `documentId` is the accession number. */
const inputSchema = z.object({ security: securityReferenceSchema, documentId: z.string() });
const findingsSchema = z.object({ points: z.array(z.object({ text: z.string(), source: z.string() })) });

const ITEM_NOTES_PURPOSE =
  'an analyst’s note on the business, results, liquidity, risks, outlook and legal or accounting problems';
const EMPTY_MESSAGE = 'The filing has nothing on this.';

/** A long item is condensed once. Later sections that draw on it find the same checkpoints. */
async function buildSourceText(
  context: JobContext,
  { title, focus }: OutlineSection,
  sources: readonly FilingSection[],
): Promise<string> {
  const labelledTexts: string[] = [];
  for (const { label, text } of sources) {
    labelledTexts.push(
      `[${label}]\n${await condenseToFit(context, text, { key: label, purpose: ITEM_NOTES_PURPOSE })}`,
    );
  }
  return condenseToFit(context, labelledTexts.join('\n\n'), {
    key: title,
    purpose: `${focus}. Keep each label in square brackets.`,
  });
}

async function writeSection(
  context: JobContext,
  outlineSection: OutlineSection,
  sources: readonly FilingSection[],
): Promise<AnalysisSection> {
  const { title, focus } = outlineSection;
  if (sources.length === 0) return { title, points: [], emptyMessage: EMPTY_MESSAGE };

  const filing = wrapAsData('filing', await buildSourceText(context, outlineSection, sources));
  const { points } = await context.runStep(`section:${title}`, `Writing “${title}”`, findingsSchema, async () =>
    generateObject(
      await context.getAiClient(),
      filingSectionPrompt,
      { sectionTitle: title, focus, filing },
      findingsSchema,
      { signal: context.signal },
    ),
  );
  const labels = resolveCitedLabels(
    sources,
    points.map(point => point.source),
  );
  return {
    title,
    points: points.map(point => point.text),
    emptyMessage: EMPTY_MESSAGE,
    sourceNote: `${points.length > 0 ? 'Drawn from' : 'Checked'}: ${formatLabelList(labels)}`,
  };
}

function buildFilingLink({ name, symbol }: SecurityReference, { url, form, filingDate }: Filing): BlockDraft {
  return {
    type: 'embed',
    content: { url, text: `${name || symbol} ${form}`, siteName: `Filed ${formatMarketDate(filingDate)}` },
  };
}

export const filingJob = defineJob(inputSchema, async (context, { security, documentId }) => {
  const { workspace, job, signal, runStep, setProgress } = context;
  const filingDocument = await readMarketDocument(workspace, buildFilingDocumentRequest(security, documentId), signal);

  const sections: AnalysisSection[] = [];
  for (const outlineSection of filingOutline) {
    sections.push(await writeSection(context, outlineSection, selectSourceSections(filingDocument, outlineSection)));
    setProgress(sections.length / filingOutline.length);
  }

  return runStep('save', 'Checking the figures', z.string(), async step => {
    const pageId = deriveResultPageId(job.id);
    const text = filingDocument.sections.map(section => section.text).join('\n');
    const blocks = [
      ...buildAnalysisBlocks(sections, { kind: 'filing', text, isSample: await hasSampleSources(workspace) }),
      buildFilingLink(security, filingDocument.filing),
    ];
    step.addChanges(
      await buildNotesSubpage(workspace, security, { pageId, blocks, title: job.title, icon: 'bank-outline' }),
    );
    return pageId;
  });
});
