/** To hundredths, as the editor's sliders have it. */
export const tidy = (value: number): number => Math.round(value * 100) / 100;
