/** Every limit that both sides enforce. Free of zod, so that the Review page can load it cheaply. */
export const limits = {
  titleLength: 80,
  personNameLength: 40,
  commentLength: 1000,
  noteLength: 2000,
  linkExpiryDays: 30,
  commentsPerLink: { max: 30, windowMs: 10 * 60_000 },
  commentsPerSuggestionRun: 100,
  uploadBytes: 2 * 1024 ** 3,
  videoMs: 30 * 60_000,
  clips: 500,
  texts: 500,
  speechItems: 100,
  textLength: 500,
  speechLength: 1000,
  textSizePt: { min: 12, max: 400 },
  fadeMs: 10_000,
  clipVolume: 2,
  pageSize: 200,
} as const;

/** Counts as people do, so an emoji is one character and not two. */
export const characterCount = (text: string): number => [...text].length;
