import type { Capability } from '../capability';

export const suggestions: Capability = () => ({});
