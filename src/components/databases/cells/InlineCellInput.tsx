import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { fonts, radius, sizes, spacing, typography } from '../../../constants/theme';
import { createThemedStyles, useColors, useColorSchemeName } from '../../../context/ThemeContext';
import { showToast } from '../../../hooks/core/toasts';
import { useTypedValue, type TypedValueOptions } from '../../../hooks/databases/useTypedValue';
import { valueInputProps } from './valueInputProps';

interface InlineCellInputProps extends Omit<TypedValueOptions, 'savesWhileTyping'> {
  /** The accessibility label. */
  label: string;
  /** Must unmount the input, which saves its text. */
  onEnd(): void;
}

export function InlineCellInput({ label, onEnd, ...options }: InlineCellInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorSchemeName();
  const { text, setText, errorMessage } = useTypedValue({ ...options, savesWhileTyping: options.type === 'text' });

  return (
    <TextInput
      {...valueInputProps[options.type]}
      autoFocus
      aria-label={label}
      value={text}
      onChangeText={setText}
      selectTextOnFocus={options.type === 'number'}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={() => (errorMessage ? showToast(errorMessage, { kind: 'error' }) : onEnd())}
      onBlur={onEnd}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      style={[styles.input, errorMessage !== undefined && styles.invalid]}
    />
  );
}

const BORDER_WIDTH = 2;

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: 0,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.badge,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    fontFamily: fonts.regular,
    fontSize: typography.secondary.fontSize,
    color: colors.text,
  },
  invalid: { borderColor: colors.rose },
}));
