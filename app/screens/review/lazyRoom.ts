export { default as ReviewRoom } from './components/ReviewRoom';

/** On a phone it is all part of the app. */
export function preloadRoom(): void {}
