import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTheme } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import type { DateTimeFieldProps } from './DateTimeField.types';

const local = (moment: Date) => format(moment, "yyyy-MM-dd'T'HH:mm");

export function DateTimeField({ label, value, earliest, onChange }: DateTimeFieldProps) {
  const { colors, scheme, type } = useTheme();
  // A half-typed date is empty, and must not be overwritten until the field is left.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={typed ?? local(value)}
      min={local(earliest)}
      max="9999-12-31T23:59"
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(new Date(target.value));
      }}
      onBlur={() => setTyped(undefined)}
      style={{
        alignSelf: 'flex-start',
        boxSizing: 'border-box',
        minHeight: size.target,
        padding: `0 ${space.md}px`,
        font: `${type.input.fontSize}px system-ui, sans-serif`,
        color: colors.text,
        colorScheme: scheme,
        background: colors.background,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.input,
        outlineColor: colors.accent,
      }}
    />
  );
}
