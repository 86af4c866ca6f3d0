import { useRef, useState, type ComponentProps } from 'react';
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

  const wordsBefore = useRef(value);

  function type(typed: string) {
    // Words cannot be empty, so a cleared field falls back on what it said before, and not on its last letter.
    const words = typed.trim() ? schema.safeParse(typed).data : wordsBefore.current;
    setTyping({ typed, value: words ?? value });
    if (words !== undefined) onChange(words);
  }

  function leave() {
    store.getState().endRun();
    if (!typing.typed.trim()) setTyping({ typed: value, value });
  }

  const error = useWordsProblem(schema, typing.typed);
  return (
    <TextField
      {...field}
      multiline
      value={typing.typed}
      onChangeText={type}
      onFocus={() => (wordsBefore.current = value)}
      onBlur={leave}
      error={error}
    />
  );
}
