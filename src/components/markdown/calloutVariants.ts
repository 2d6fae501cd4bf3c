import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { readString, type BlockContent } from '../../domain/blocks/blockContent';
import { DEFAULT_CALLOUT_VARIANT } from '../../domain/markdown/blockSyntax';

interface CalloutVariant {
  name: string;
  /** Obsidian's callout types that have the same appearance. */
  aliases: string[];
  label: string;
  icon: IconName;
  tone: Tone;
}

const noteVariant: CalloutVariant = {
  name: 'note',
  aliases: [],
  label: 'Note',
  icon: 'information-outline',
  tone: 'blue',
};

export const calloutVariants: CalloutVariant[] = [
  {
    name: 'tip',
    aliases: ['hint', 'important', 'question'],
    label: 'Tip',
    icon: 'lightbulb-on-outline',
    tone: 'amber',
  },
  noteVariant,
  { name: 'success', aliases: ['check', 'done'], label: 'Success', icon: 'check-circle-outline', tone: 'green' },
  {
    name: 'warning',
    aliases: ['caution', 'danger', 'error', 'bug', 'failure'],
    label: 'Warning',
    icon: 'alert-outline',
    tone: 'rose',
  },
];

export function getCalloutVariant(content: BlockContent): CalloutVariant {
  const name = readString(content, 'variant') || DEFAULT_CALLOUT_VARIANT;
  return calloutVariants.find(variant => variant.name === name || variant.aliases.includes(name)) ?? noteVariant;
}
