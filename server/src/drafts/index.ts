import type { Capability } from '../capability';

export const drafts: Capability = () => ({});
