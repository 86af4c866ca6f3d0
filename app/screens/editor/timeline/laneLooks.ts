/** Each kind keeps its color in both themes. White labels have a contrast of at least 4.5 on every fill. */
export const laneLooks = {
  clip: { fill: '#3A3A3C', icon: 'film-outline' },
  text: { fill: '#A8500A', icon: 'text-outline' },
  speech: { fill: '#7443C9', icon: 'mic-outline' },
  music: { fill: '#0B7568', icon: 'musical-notes-outline' },
} as const;

export const labelBacking = 'rgba(0, 0, 0, 0.6)';
