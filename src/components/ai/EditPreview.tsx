import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { fonts } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { diffWords } from '../../domain/text/diffWords';
import { AppText } from '../common';

interface EditPreviewProps {
  original: string;
  replacement: string;
  /** The text around `original`. */
  before?: string;
  after?: string;
}

/** A passage with the words that an edit removes and inserts marked. */
export function EditPreview({ original, replacement, before, after }: EditPreviewProps): ReactElement {
  const styles = useStyles();
  const { prefix, removed, inserted, suffix } = diffWords(original, replacement);
  const description = replacement === '' ? `Remove “${original}”` : `Replace “${original}” with “${replacement}”`;

  return (
    <View accessible role="group" aria-label={description}>
      <AppText style={styles.passage}>
        {before}
        {prefix}
        <Text style={styles.removed}>{removed}</Text>
        {removed !== '' && inserted !== '' && ' '}
        <Text style={styles.inserted}>{inserted}</Text>
        {suffix}
        {after}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  passage: { lineHeight: 25 },
  removed: { color: colors.rose, backgroundColor: colors.roseTint, textDecorationLine: 'line-through' },
  inserted: { color: colors.green, backgroundColor: colors.greenTint, fontFamily: fonts.medium },
}));
