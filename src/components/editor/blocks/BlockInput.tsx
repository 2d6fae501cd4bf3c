import { useMemo, type ReactElement } from 'react';
import { useEditor } from '../../../context/EditorContext';
import { contentFormats } from '../../../domain/blocks/blockContent';
import { getBlockText } from '../../../domain/pages/pageText';
import type { Block } from '../../../domain/records/recordTypes';
import { useEditorState, useIsActive } from '../../../hooks/editor/useEditorState';
import { useInputFocus } from '../../../hooks/editor/useInputFocus';
import { InputController } from '../../../services/editor/InputController';
import { EditorInput } from '../EditorInput';
import { submitSlashCommand } from '../kinds/addBlockOfKind';

interface BlockInputProps {
  rowKey: string;
  block: Block;
  placeholder: string;
}

export function BlockInput({ rowKey, block, placeholder }: BlockInputProps): ReactElement {
  const { session, runCommand } = useEditor();
  const controller = useMemo(() => new InputController(session, submitSlashCommand), [session]);
  const isActive = useIsActive(block.id);
  const focusProps = useInputFocus(block.id, isActive);
  // A permanently controlled selection would fight the keyboard, so it is passed only after the editor has moved it.
  const requestedCaret = useEditorState(({ caret, isCaretRequested }) => (isActive && isCaretRequested ? caret : null));
  const selection = useMemo(
    () => (requestedCaret ? { start: requestedCaret.start, end: requestedCaret.end } : undefined),
    [requestedCaret],
  );
  const isProse = contentFormats[block.type] === 'inline';

  return (
    <EditorInput
      {...focusProps}
      aria-label="Block text"
      textRole={block.type}
      placeholder={placeholder}
      value={getBlockText(block)}
      selection={selection}
      autoCapitalize={isProse ? 'sentences' : 'none'}
      autoCorrect={isProse}
      spellCheck={isProse}
      smartInsertDelete={isProse}
      onChangeText={text => runCommand(() => controller.handleChangeText(rowKey, text))}
      onSelectionChange={({ nativeEvent }) => controller.handleSelectionChange(rowKey, nativeEvent.selection)}
      onKeyPress={event =>
        runCommand(() => {
          if (event.nativeEvent.key === 'Backspace' && controller.handleBackspace(rowKey)) event.preventDefault();
        })
      }
    />
  );
}
