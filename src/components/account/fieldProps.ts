import type { TextInputProps } from 'react-native';

const verbatimInput: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export const emailFieldProps: TextInputProps = {
  ...verbatimInput,
  inputMode: 'email',
  autoComplete: 'email',
  placeholder: 'you@example.com',
};

export const currentPasswordFieldProps: TextInputProps = {
  ...verbatimInput,
  secureTextEntry: true,
  autoComplete: 'current-password',
};

export const newPasswordFieldProps: TextInputProps & { hint: string } = {
  ...verbatimInput,
  secureTextEntry: true,
  autoComplete: 'new-password',
  hint: 'At least 8 characters.',
};

export const serverUrlFieldProps: TextInputProps = {
  ...verbatimInput,
  inputMode: 'url',
  placeholder: 'notes.example.com',
};
