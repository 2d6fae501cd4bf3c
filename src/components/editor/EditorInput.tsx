import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors, useColorSchemeName } from '../../context/ThemeContext';
import { useBlockTypography, type TextRole } from '../markdown/blockTypography';

interface EditorInputProps extends TextInputProps {
  textRole: TextRole;
  ref?: Ref<TextInput>;
}

/** A borderless input that grows with its text and matches the rendered text of `textRole`. */
export function EditorInput({ textRole, style, ...inputProps }: EditorInputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={useColorSchemeName()}
      {...inputProps}
      style={[styles.input, useBlockTypography(textRole).style, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 0, textAlignVertical: 'top' },
});
