import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Hermes has no `crypto` of its own. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
