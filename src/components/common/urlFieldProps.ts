import type { TextInputProps } from 'react-native';

export const urlFieldProps = {
  placeholder: 'https://',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
