import type { reply as english } from '../en/reply';

export const reply: typeof english = {};
