import { MAX_INDENT_LEVEL } from '../blocks/blockContent';
import type { BlockDraft } from '../blocks/blockDrafts';
import { parseMarkdown } from '../markdown/parseMarkdown';
import type { CardText } from './cardFields';

/** Returns a toggle that is titled with the front's first paragraph and holds the rest of the card. */
export function buildCardDrafts({ front, back }: CardText): BlockDraft[] {
  const frontDrafts = parseMarkdown(front);
  const titleDraft = frontDrafts[0]?.type === 'text' ? frontDrafts[0] : undefined;
  const childDrafts = [...frontDrafts.slice(titleDraft ? 1 : 0), ...parseMarkdown(back)];
  return [
    { content: { text: 'Card' }, ...titleDraft, type: 'toggle' },
    ...childDrafts.map(draft => ({ ...draft, indentLevel: Math.min((draft.indentLevel ?? 0) + 1, MAX_INDENT_LEVEL) })),
  ];
}
