import { Platform, type TextStyle } from 'react-native';

/**
 * Returns the style that selects the italic face `fontFamily`. Without `fontStyle`, iOS substitutes the family's upright
 * face. With it, Android looks for a file with the suffix `_italic` and falls back to the system font.
 */
export function getItalicStyle(fontFamily: string): TextStyle {
  return Platform.OS === 'ios' ? { fontFamily, fontStyle: 'italic' } : { fontFamily };
}
