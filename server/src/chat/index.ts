import type { Capability } from '../capability';

export const chat: Capability = () => ({});
