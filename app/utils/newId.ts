import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. Browsers withhold `crypto.randomUUID` from plain-HTTP pages, and Hermes has none. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
