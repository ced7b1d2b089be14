import type { messaging as english } from '../en/messaging';

export const messaging: typeof english = {};
