import { plainChanges, type Ask } from './intent';

const moves = ['up', 'down', 'left', 'right', 'top', 'bottom', 'center', 'away', 'inward'] as const;

/** An ask without its words or its color, such as "music quieter". Models choose among these. */
export const editLabels = [
  ...Object.entries(plainChanges).flatMap(([about, changes]) =>
    changes.map((change) => `${about} ${change}`),
  ),
  ...moves.map((to) => `text move ${to}`),
  'text color',
  'text reword',
  'text add',
  'voiceover reword',
  'voiceover add',
];

/** `other` is a wish that the tools cannot meet, and `order` is addressed to the model. */
export const noEditLabels = ['praise', 'keep', 'question', 'other', 'order'].map((kind) => `none ${kind}`);

export const labels = [...editLabels, ...noEditLabels];

export const labelOf = (ask: Ask): string =>
  ask.change === 'move'
    ? `text move ${ask.to.replace(/ (?:left|right)$/, '')}`
    : `${ask.about} ${ask.change}`;

const opposites = [
  /bigger|smaller/,
  /longer|shorter|earlier|later|retime/,
  /brighter|darker/,
  /(?:more|less) contrast/,
  /(?:more|less) color/,
  /louder|quieter/,
  /move .*/,
];

/** What a label changes, whichever way. */
export const axisOf = (label: string): string =>
  opposites.reduce((axis, changes, index) => axis.replace(changes, String(index)), label);
