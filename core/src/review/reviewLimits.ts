const minutes = 60_000;

/** Limits of links, reviewers and drawings. Free of zod, so that the Review page can load it cheaply. */
export const reviewLimits = {
  labelLength: 60,
  passcodeLength: { min: 4, max: 64 },
  strokes: 50,
  pointsPerDrawing: 4000,
  strokeWidth: 100,
  passcodeGuessesPerAddress: { max: 10, windowMs: 10 * minutes },
  passcodeGuessesPerLink: { max: 100, windowMs: 10 * minutes },
  newReviewers: { max: 60, windowMs: 10 * minutes },
  commentEdits: { max: 120, windowMs: 10 * minutes },
  confirmationMails: { max: 10, windowMs: 60 * minutes },
} as const;
