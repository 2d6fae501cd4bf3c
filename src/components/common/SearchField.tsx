import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radius, sizes, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useColors, useColorSchemeName } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useColorSchemeName();
  // The render on focus also runs the input's mount effects, which would move the caret if a key arrived before them.
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.frame}>
      <Icon name="magnify" size={20} color={isFocused ? 'primary' : 'textSecondary'} />
      <TextInput
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
