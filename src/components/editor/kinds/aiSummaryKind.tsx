import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useIsActive } from '../../../hooks/editor/useEditorState';
import { focusBlock } from '../../../services/editor/linkBinding';
import { AiSummaryBlockView } from '../../summary/AiSummaryBlockView';
import { PlainTextInput } from '../blocks/PlainTextInput';
import type { BlockKind, BlockViewProps } from './BlockKind';

function AiSummaryBlock({ block }: BlockViewProps): ReactElement {
  const styles = useStyles();
  const { session, isReadOnly } = useEditor();
  const isActive = useIsActive(block.id);
  if (isActive) return <PlainTextInput block={block} label="Summary" textRole="text" style={styles.input} />;
  return (
    <Pressable accessible={false} onPress={isReadOnly ? undefined : () => focusBlock(session, block.id)}>
      <AiSummaryBlockView block={block} isReadOnly={isReadOnly} />
    </Pressable>
  );
}

export const aiSummaryKind: BlockKind = {
  label: 'AI summary',
  icon: 'creation-outline',
  group: 'Research',
  tone: 'violet',
  keywords: 'summarize',
  View: AiSummaryBlock,
};

const useStyles = createThemedStyles(colors => ({
  input: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.violetTint,
  },
}));
