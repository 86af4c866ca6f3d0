import type { Capability } from '../capability';

export const approvals: Capability = () => ({});
