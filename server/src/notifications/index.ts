import type { Capability } from '../capability';

export const notifications: Capability = () => ({});
