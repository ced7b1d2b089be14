import type { contribution as english } from '../en/contribution';

export const contribution: typeof english = {};
