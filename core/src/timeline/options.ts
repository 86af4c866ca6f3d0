/** The choices within a timeline, and what an unset field means. */

export const aspects = ['source', '9:16', '1:1', '4:5', '16:9'] as const;
export const widestRatio = 4;

export const fontIds = ['sans', 'serif', 'display', 'rounded', 'handwriting'] as const;
export const textAlignments = ['left', 'center', 'right'] as const;
export const textBackings = ['outline', 'shadow', 'plate', 'none'] as const;

export const clipDefaults = { volume: 1, muted: false } as const;
export const speechDefaults = { volume: 1 } as const;
export const textDefaults = {
  font: 'sans',
  align: 'center',
  backing: 'outline',
  wrapWidth: 0.9,
  fadeMs: 0,
} as const;
export const musicDefaults = {
  fromMs: 0,
  loop: true,
  fadeInMs: 0,
  fadeOutMs: 0,
  lowerUnderSpeech: true,
} as const;
export const neutralColor = { brightness: 0, contrast: 0, saturation: 0 } as const;
