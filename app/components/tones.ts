/** The ink and the ground of each kind of notice. */
export const tones = {
  neutral: { ink: 'muted', ground: 'surface' },
  info: { ink: 'accent', ground: 'accentTint' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
} as const;

export type Tone = keyof typeof tones;
