import type { reputation as english } from '../en/reputation';

export const reputation: typeof english = {};
