import type { Capability } from '../capability';

export const review: Capability = () => ({});
