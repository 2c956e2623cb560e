import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const CODE_INPUT = {
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies TextInputProps;
