import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { rightToLeftText } from '../../constants/theme';
import { useColors, useColorSchemeName } from '../../context/ThemeContext';
import { isRightToLeftText } from '../../domain/blocks/textDirection';
import { useBlockTypography, type TextRole } from '../markdown/blockTypography';

interface EditorInputProps extends TextInputProps {
  textRole: TextRole;
  ref?: Ref<TextInput>;
}

/** A borderless input that grows with its text and matches the rendered text of `textRole`. */
export function EditorInput({ textRole, style, ...inputProps }: EditorInputProps): ReactElement {
  const colors = useColors();
  const isRightToLeft = textRole !== 'code' && textRole !== 'math' && isRightToLeftText(inputProps.value ?? '');
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={useColorSchemeName()}
      {...inputProps}
      style={[styles.input, useBlockTypography(textRole).style, isRightToLeft && rightToLeftText, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: 0, textAlignVertical: 'top' },
});
