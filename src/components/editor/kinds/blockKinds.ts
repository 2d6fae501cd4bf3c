import type { BlockBody } from '../../../domain/blocks/blockContent';
import { getBlockPlainText } from '../../../domain/blocks/blockText';
import type { BlockType } from '../../../domain/records/recordTypes';
import { aiSummaryKind } from './aiSummaryKind';
import { groupTones, type BlockKind } from './BlockKind';
import { calloutKind } from './calloutKind';
import { codeKind } from './codeKind';
import { dividerKind } from './dividerKind';
import { embedKind } from './embedKind';
import { mathKind } from './mathKind';
import { audioKind, imageKind, pdfKind, videoKind } from './mediaKinds';
import { scheduleKind } from './scheduleKind';
import { tableKind } from './tableKind';
import { todoKind } from './todoKind';
import { toggleKind } from './toggleKind';

const DESCRIPTION_LENGTH = 80;

/** Every block kind, in the order of the block menu. */
export const blockKinds: Record<BlockType, BlockKind> = {
  text: {
    label: 'Text',
    icon: 'format-text',
    group: 'Basics',
    keywords: 'paragraph',
    placeholder: 'Write, or type / for blocks',
  },
  h1: { label: 'Heading 1', icon: 'format-header-1', group: 'Basics', keywords: 'h1 title' },
  h2: { label: 'Heading 2', icon: 'format-header-2', group: 'Basics', keywords: 'h2 subheading' },
  h3: { label: 'Heading 3', icon: 'format-header-3', group: 'Basics', keywords: 'h3 subheading' },
  bullet: {
    label: 'Bullet list',
    icon: 'format-list-bulleted',
    group: 'Basics',
    keywords: 'unordered',
    placeholder: 'List item',
  },
  numbered: {
    label: 'Numbered list',
    icon: 'format-list-numbered',
    group: 'Basics',
    keywords: 'ordered steps',
    placeholder: 'List item',
  },
  todo: todoKind,
  toggle: toggleKind,
  quote: { label: 'Quote', icon: 'format-quote-close', group: 'Basics', keywords: 'citation' },
  callout: calloutKind,
  divider: dividerKind,
  schedule: scheduleKind,
  math: mathKind,
  code: codeKind,
  table: tableKind,
  aiSummary: aiSummaryKind,
  image: imageKind,
  pdf: pdfKind,
  audio: audioKind,
  video: videoKind,
  embed: embedKind,
};

export const blockTypes = Object.keys(blockKinds) as BlockType[];

/** Returns the kinds with a word that starts with `query`. */
export function filterBlockTypes(query: string): BlockType[] {
  const prefix = ` ${query.trim().toLowerCase()}`;
  return blockTypes.filter(type =>
    ` ${blockKinds[type].label} ${blockKinds[type].keywords}`.toLowerCase().includes(prefix),
  );
}

/** Returns what a menu shows for the kind. */
export function getKindTile(type: BlockType): Required<Pick<BlockKind, 'label' | 'icon' | 'tone'>> {
  const { label, icon, group, tone = groupTones[group] } = blockKinds[type];
  return { label, icon, tone };
}

/** Returns the start of the block's text, or the name of its kind. */
export function describeBlock(block: BlockBody): string {
  return getBlockPlainText(block).trim().slice(0, DESCRIPTION_LENGTH) || blockKinds[block.type].label;
}
