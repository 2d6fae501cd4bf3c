import type { Editor } from '../../context/EditorContext';
import type { FootnoteBody } from '../../domain/blocks/blockDrafts';
import { assertClaimLength } from '../../services/research/groundClaim';
import { GroundSheet } from './GroundSheet';

export function openGroundSheet(
  editor: Editor,
  claim: string,
  onAddFootnotes: (footnotes: FootnoteBody[]) => void,
): void {
  assertClaimLength(claim);
  editor.openSheet(onClose => <GroundSheet claim={claim} onAddFootnotes={onAddFootnotes} onClose={onClose} />);
}
