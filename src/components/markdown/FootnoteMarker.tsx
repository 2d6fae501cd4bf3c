import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { fonts } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

/** React Native cannot raise nested text, so the marker uses Unicode's superscript digits. */
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const HAIR_SPACE = '\u200a';

export function FootnoteMarker({ label, onPress }: { label: string; onPress?(): void }): ReactElement {
  const isNumber = /^\d+$/.test(label);
  return (
    <Text
      role={onPress && 'link'}
      aria-label={onPress && `Footnote ${label}`}
      onPress={onPress}
      style={useStyles().marker}
    >
      {isNumber ? label.replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit))) + HAIR_SPACE : `[${label}]`}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: { fontFamily: fonts.semibold, color: colors.primary },
}));
