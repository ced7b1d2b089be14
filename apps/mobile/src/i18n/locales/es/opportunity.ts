import type { opportunity as english } from '../en/opportunity';

export const opportunity: typeof english = {};
