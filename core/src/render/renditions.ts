export const exportResolutions = ['720p', '1080p'] as const;

/** The number is the short side. The review stream plays 540p, which is quick to make, and the 1080p export's own. */
export const shortSides = { '540p': 540, '720p': 720, '1080p': 1080 } as const;
export type Rendition = keyof typeof shortSides;
export const streamRenditions = ['540p', '1080p'] as const;
