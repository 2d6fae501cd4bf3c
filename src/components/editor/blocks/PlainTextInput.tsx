import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useEditor } from '../../../context/EditorContext';
import { mergeContent } from '../../../domain/editor/contentEdits';
import { getBlockText } from '../../../domain/pages/pageText';
import type { Block } from '../../../domain/records/recordTypes';
import { useInputFocus } from '../../../hooks/editor/useInputFocus';
import type { TextRole } from '../../markdown/blockTypography';
import { EditorInput } from '../EditorInput';

interface PlainTextInputProps {
  block: Block;
  label: string;
  textRole: TextRole;
  /** Replaces Enter at the end of the text. */
  onSubmit?(): void;
  style?: StyleProp<TextStyle>;
}

/** Edits the `text` of an active block that neither splits nor joins, such as a caption. */
export function PlainTextInput({ block, label, onSubmit, ...inputProps }: PlainTextInputProps): ReactElement {
  const { session, runCommand } = useEditor();
  const focusProps = useInputFocus(block.id, true);
  const source = getBlockText(block);

  function changeText(text: string): void {
    if (onSubmit && text === `${source}\n`) onSubmit();
    else session.applyTyping(mergeContent(block, { text }));
  }

  return (
    <EditorInput
      {...focusProps}
      {...inputProps}
      aria-label={label}
      placeholder={label}
      value={source}
      onChangeText={text => runCommand(() => changeText(text))}
    />
  );
}
