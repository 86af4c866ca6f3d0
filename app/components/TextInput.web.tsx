import { TextInput as PlainInput, type TextInputProps } from 'react-native';

/** react-native-web selects on a timer, so in a field that opens focused it would swallow the first letters typed. */
export function TextInput({ selectTextOnFocus, onFocus, ...input }: TextInputProps) {
  return (
    <PlainInput
      {...input}
      selectTextOnFocus={selectTextOnFocus && !input.autoFocus}
      onFocus={(event) => {
        if (selectTextOnFocus && input.autoFocus) (event.target as unknown as HTMLInputElement).select();
        onFocus?.(event);
      }}
    />
  );
}
