import type { tier as english } from '../en/tier';

export const tier: typeof english = {};
