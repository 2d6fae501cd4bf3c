import { useDeferredValue, type ReactElement } from 'react';
import { getBlockText } from '../../../domain/pages/pageText';
import { useIsActive } from '../../../hooks/editor/useEditorState';
import { DisplayMath } from '../../markdown/MathView';
import type { BlockKind, BlockViewProps } from './BlockKind';

/** Draws the formula below its source. It is deferred, so that typesetting does not delay a keystroke. */
function MathPreview({ block }: BlockViewProps): ReactElement | null {
  const tex = useDeferredValue(getBlockText(block));
  return useIsActive(block.id) && tex.trim() !== '' ? <DisplayMath tex={tex} isSourceVisible /> : null;
}

export const mathKind: BlockKind = {
  label: 'Math',
  icon: 'sigma',
  group: 'Research',
  keywords: 'equation formula latex',
  placeholder: 'A formula in TeX, such as E = mc^2',
  Footer: MathPreview,
};
