/** One difference between two versions. It holds nothing of the sources, so reviewers may see it. */
export interface TimelineChange {
  /** A key of `locales/<language>/changes.json`. */
  kind: string;
  values?: Record<string, string | number>;
  /** A text's or speech item's id, or `footage`, `music`, `color` or `canvas`. */
  targetId: string;
  /** The fields that changed; none when the whole element came or went. */
  fields: string[];
  /** Where to look in the newer version; null for a change to the whole video. */
  startMs: number | null;
  endMs: number | null;
}

export function excerpt(text: string, quotedLength = 32): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > quotedLength
    ? `${characters.slice(0, quotedLength - 1).join('')}…`
    : characters.join('');
}

/** In plain words. `t` takes `namespace:key`, as i18next does on both sides. */
export const describeChange = (
  { kind, values = {} }: TimelineChange,
  t: (key: string, values: Record<string, string | number>) => string,
): string => t(`changes:${kind}`, values);
