import { useLayoutEffect, type KeyboardEvent, type RefObject } from 'react';

// Safari reports the Enter that ends a Japanese conversion after the composition, with only this to tell it by.
const imeKeyCode = 229;

/** Grows the field with its text. With a keyboard, Enter sends, Shift+Enter breaks the line and Escape leaves. */
export function useFieldManners(
  field: RefObject<HTMLTextAreaElement | null>,
  text: string,
  submit: () => void,
) {
  useLayoutEffect(() => {
    if (!field.current) return;
    field.current.style.height = 'auto';
    if (text) field.current.style.height = `${field.current.scrollHeight}px`;
  }, [field, text]);

  function onKeyPress(event: KeyboardEvent) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (isComposing || keyCode === imeKeyCode) return;
    if (key === 'Escape') field.current?.blur();
    if (key !== 'Enter' || shiftKey || matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    submit();
  }
  return { rows: 1, onKeyPress };
}
