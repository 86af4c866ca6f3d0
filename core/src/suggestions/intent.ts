export const places = [
  'up',
  'down',
  'left',
  'right',
  'top',
  'bottom',
  'center',
  'top left',
  'top right',
  'bottom left',
  'bottom right',
  'inward',
  'away',
  'as drawn',
] as const;
export type Place = (typeof places)[number];

/** The changes that need no words of their own, by what they are about. `sound` is what the camera recorded. */
export const plainChanges = {
  text: ['bigger', 'smaller', 'longer', 'shorter', 'earlier', 'later', 'retime', 'remove'],
  picture: ['brighter', 'darker', 'more contrast', 'less contrast', 'more color', 'less color'],
  music: ['louder', 'quieter', 'remove'],
  sound: ['louder', 'quieter', 'remove'],
  voiceover: ['louder', 'quieter', 'earlier', 'later', 'retime', 'remove'],
  footage: ['cut'],
} as const;
type PlainChanges = typeof plainChanges;

type Worded<About> =
  | { about: About; change: 'reword'; old: string; new: string; appends?: boolean }
  | { about: About; change: 'add'; new: string };

/** Everything that a comment can ask for. */
export type Ask =
  | {
      [About in keyof PlainChanges]: { about: About; change: PlainChanges[About][number] };
    }[keyof PlainChanges]
  | { about: 'text'; change: 'move'; to: Place }
  | { about: 'text'; change: 'color'; to: string }
  | Worded<'text'>
  | Worded<'voiceover'>;

/** An ask with the comment's own words, from which amounts, times and the target are taken. */
export type Intent = Ask & {
  /** The words that ask. */
  said: string;
  /** The words that name the target, which may stand in another clause. */
  named: string;
  /** The clauses that ask for nothing of their own. */
  aside?: string;
};
export type IntentAbout<About extends Ask['about']> = Extract<Intent, { about: About }>;

export const isAboutTiming = ({ change }: Ask): boolean =>
  ['longer', 'shorter', 'earlier', 'later', 'retime'].includes(change);
