import type { Capability } from '../capability';

export const speech: Capability = () => ({});
