import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../common';

/** A decorative tile with the first letter or digit of `text`. */
export function LetterTile({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().tile}>
      <AppText variant="control" maxFontSizeMultiplier={1.4}>
        {/[\p{L}\p{N}]/u.exec(text)?.[0].toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
