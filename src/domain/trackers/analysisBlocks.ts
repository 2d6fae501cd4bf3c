import { sumBy } from 'es-toolkit';
import type { BlockDraft } from '../blocks/blockDrafts';
import { escapeInline } from '../inline/parseInline';
import { formatCount } from '../text/formatCount';
import { indexFigures, markUnverifiedFigures, UNVERIFIED_MARK } from './verifyFigures';

export interface AnalysisSection {
  title: string;
  /** Plain sentences from the model. */
  points: readonly string[];
  /** Replaces `points` when there are none. */
  emptyMessage: string;
  /** Names what the section drew on. */
  sourceNote?: string;
}

export interface AnalysisSource {
  kind: 'filing' | 'transcript';
  text: string;
  isSample: boolean;
}

function buildVerificationCallout(unverifiedCount: number, { kind, isSample }: AnalysisSource): BlockDraft {
  const result =
    unverifiedCount === 0
      ? `Every figure below also appears in the ${kind}.`
      : `${formatCount(unverifiedCount, 'figure')} marked “unverified” could not be found in the ${kind}.`;
  return {
    type: 'callout',
    content: {
      variant: unverifiedCount === 0 ? 'note' : 'warning',
      text: `Written by AI${isSample ? ' from sample data' : ''}. ${result}`,
    },
  };
}

/** Returns the blocks of an analysis page, with each figure checked against `source`. */
export function buildAnalysisBlocks(sections: readonly AnalysisSection[], source: AnalysisSource): BlockDraft[] {
  const figureIndex = indexFigures(source.text);
  const blocks: BlockDraft[] = [];
  let unverifiedCount = 0;
  for (const { title, points, emptyMessage, sourceNote } of sections) {
    const markedPoints = points
      .filter(point => point.trim() !== '')
      .map(point => markUnverifiedFigures(point.trim(), figureIndex));
    unverifiedCount += sumBy(markedPoints, point => point.split(UNVERIFIED_MARK).length - 1);
    blocks.push({ type: 'h2', content: { text: title } });
    blocks.push(...markedPoints.map((text): BlockDraft => ({ type: 'bullet', content: { text } })));
    if (markedPoints.length === 0) blocks.push({ type: 'text', content: { text: emptyMessage } });
    if (sourceNote) blocks.push({ type: 'text', content: { text: `*${escapeInline(sourceNote)}*` } });
  }
  return [buildVerificationCallout(unverifiedCount, source), ...blocks];
}
