import type { tags as english } from '../en/tags';

export const tags: typeof english = {};
