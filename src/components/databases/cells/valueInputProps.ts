import { Platform, type TextInputProps } from 'react-native';
import type { PropertyType } from '../../../domain/databases/databaseTypes';

export const valueInputProps: Partial<Record<PropertyType, TextInputProps>> = {
  // The decimal pad of iOS has no minus sign and no return key.
  number: { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }), autoCorrect: false },
  url: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
};
