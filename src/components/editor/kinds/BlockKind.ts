import type { ComponentType } from 'react';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';
import type { BlockContent } from '../../../domain/blocks/blockContent';
import type { Block } from '../../../domain/records/recordTypes';

export const groupTones = { Basics: 'primary', Research: 'teal', Media: 'amber' } satisfies Record<string, Tone>;

export interface BlockViewProps {
  block: Block;
}

/** How the editor lists, creates and draws one block kind. */
export interface BlockKind {
  label: string;
  icon: IconName;
  group: keyof typeof groupTones;
  /** Defaults to the group's tone. */
  tone?: Tone;
  /** Further words that find the kind in the block menu. */
  keywords: string;
  /** Defaults to an empty `text`. */
  createContent?(): BlockContent;
  /** Draws the whole block. A kind without it is edited as text, with the optional parts below. */
  View?: ComponentType<BlockViewProps>;
  /** Defaults to `label`. */
  placeholder?: string;
  Marker?: ComponentType<BlockViewProps>;
  Header?: ComponentType<BlockViewProps>;
  Footer?: ComponentType<BlockViewProps>;
}
