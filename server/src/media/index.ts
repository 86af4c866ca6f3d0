import type { Capability } from '../capability';

export const media: Capability = () => ({});
