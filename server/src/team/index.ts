import type { Capability } from '../capability';

export const team: Capability = () => ({});
