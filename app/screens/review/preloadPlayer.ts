/** A phone's player is part of the app. */
export function preloadPlayer(): void {}
