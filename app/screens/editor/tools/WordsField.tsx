import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { TextField } from '@components/TextField';
import { characterCount } from '@core/limits';
import { useEditorSession } from '../editorContext';

/** What is wrong with typed words, by the schema that the server applies too. */
export function useWordsProblem(schema: ZodType<string>, typed: string): string | undefined {
  const { t } = useTranslation('editor');
  const issue = schema.safeParse(typed).error?.issues[0];
  if (issue?.code !== 'too_big') return issue && t('field.empty');
  return t('field.tooLong', { max: issue.maximum, length: characterCount(typed.trim()) });
}

interface Props extends Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'> {
  schema: ZodType<string>;
  value: string;
  onChange: (words: string) => void;
}

/** Passes on each keystroke that leaves valid words. Others stay in the field, with the reason. */
export function WordsField({ schema, value, onChange, ...field }: Props) {
  const { store } = useEditorSession();
  const [typing, setTyping] = useState({ typed: value, value });
  // Undo, or typing on the stage, has changed the words.
  if (typing.value !== value) setTyping({ typed: value, value });

  function type(typed: string) {
    const words = schema.safeParse(typed).data;
    setTyping({ typed, value: words ?? value });
    if (words !== undefined) onChange(words);
  }

  const error = useWordsProblem(schema, typing.typed);
  return (
    <TextField
      {...field}
      multiline
      value={typing.typed}
      onChangeText={type}
      onBlur={store.getState().endRun}
      error={error}
    />
  );
}
