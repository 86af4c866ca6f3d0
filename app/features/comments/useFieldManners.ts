import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A phone's field grows by itself, and its Return key makes a new line. */
export const useFieldManners = (
  _field: RefObject<TextInput | null>,
  _text: string,
  _submit: () => void,
): TextInputProps => ({});
