import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useEditor } from '../../../context/EditorContext';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { Block } from '../../../domain/records/recordTypes';
import { useInputFocus } from '../../../hooks/editor/useInputFocus';
import { useBlockTypography } from '../../markdown/blockTypography';
import { InlineText } from '../../markdown/InlineText';
import { tableCellStyle } from '../../markdown/TableGrid';
import { EditorInput } from '../EditorInput';
import { useInlineHandlers } from './useInlineHandlers';

interface TableCellProps {
  block: Block;
  source: string;
  label: string;
  isHeader: boolean;
  isTableActive: boolean;
  isActive: boolean;
  onActivate(): void;
  onChangeText(text: string): void;
}

export function TableCell({
  block,
  source,
  label,
  isHeader,
  isTableActive,
  isActive,
  onActivate,
  onChangeText,
}: TableCellProps): ReactElement {
  const styles = useStyles();
  const { isReadOnly } = useEditor();
  const { faces } = useBlockTypography('table');
  const inlineHandlers = useInlineHandlers(block);
  const { ref, autoFocus, onFocus, onBlur } = useInputFocus(block.id, isActive);
  // The input stays until the next cell has taken the focus, which keeps the keyboard up.
  const [hasFocus, setHasFocus] = useState(false);
  if (hasFocus && !isTableActive) setHasFocus(false);
  const headerStyle = isHeader && { fontFamily: faces.bold };

  if (!isActive && !hasFocus) {
    return (
      <Pressable
        aria-label={source === '' ? label : undefined}
        role={source === '' ? 'button' : undefined}
        onPress={isReadOnly ? undefined : onActivate}
        style={tableCellStyle}
      >
        <InlineText {...inlineHandlers} source={source} bindings={block.content} textRole="table" style={headerStyle} />
      </Pressable>
    );
  }
  return (
    <EditorInput
      ref={ref}
      autoFocus={autoFocus}
      aria-label={label}
      textRole="table"
      value={source}
      selection={hasFocus ? undefined : { start: source.length, end: source.length }}
      onChangeText={onChangeText}
      onFocus={() => {
        setHasFocus(true);
        onFocus();
      }}
      onBlur={() => {
        setHasFocus(false);
        onBlur();
      }}
      style={[tableCellStyle, headerStyle, styles.active]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  active: { backgroundColor: colors.primaryTint },
}));
