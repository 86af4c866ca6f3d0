import type { Capability } from '../capability';

export const render: Capability = () => ({});
