import type { ReactElement } from 'react';
import { rightToLeftText } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { readString } from '../../domain/blocks/blockContent';
import type { BlockFields } from '../../domain/blocks/blockDrafts';
import { isRightToLeftBlock } from '../../domain/blocks/textDirection';
import { getBlockText } from '../../domain/pages/pageText';
import { CodeText } from './CodeText';
import { InlineText, type InlineHandlers } from './InlineText';
import { DisplayMath } from './MathView';

/** The rendered form of a textual block's source. */
export function BlockText({ block, ...handlers }: InlineHandlers & { block: BlockFields }): ReactElement {
  const styles = useStyles();
  const { type, content } = block;
  const source = getBlockText(block);
  if (type === 'math') return <DisplayMath tex={source} />;
  if (type === 'code') {
    return <CodeText code={source} language={readString(content, 'language')} onPressOffset={handlers.onPressOffset} />;
  }
  const style = [
    type === 'todo' && block.checked === true && styles.checked,
    isRightToLeftBlock(block) && rightToLeftText,
  ];
  return <InlineText {...handlers} source={source} bindings={content} textRole={type} style={style} />;
}

const useStyles = createThemedStyles(colors => ({
  checked: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
