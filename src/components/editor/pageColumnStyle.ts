import type { ViewStyle } from 'react-native';
import { sizes, spacing } from '../../constants/theme';

/** Centres a part of the page. The list itself fills the pane, so that it scrolls from the margins too. */
export const pageColumnStyle = {
  width: '100%',
  maxWidth: sizes.textColumn,
  alignSelf: 'center',
  paddingHorizontal: spacing.editorGutter,
} satisfies ViewStyle;
