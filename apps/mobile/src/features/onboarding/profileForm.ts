import * as z from 'zod';

import type { Account, ProfileInput } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createFieldIssue, createListSchema, createTextSchema } from '../../forms/schemas';
import { i18n } from '../../i18n/i18n';

// The contract's limits for a handle apply before normalization, and these after it.
const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 20;

/** The rules that a handle must already meet while it is being typed. */
export const partialHandleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_]*$/, { error: () => i18n.t('onboarding.handle.invalid') })
  .max(MAX_HANDLE_LENGTH, createFieldIssue('too_long', MAX_HANDLE_LENGTH));

export const handleSchema = partialHandleSchema.min(
  MIN_HANDLE_LENGTH,
  createFieldIssue('too_short', MIN_HANDLE_LENGTH),
);

export const profileSchema = z.object({
  avatar: z.object({ id: z.string(), url: z.string() }).nullable(),
  displayName: createTextSchema(limits.ProfileInput.displayName),
  handle: handleSchema,
  bio: createTextSchema(limits.ProfileInput.bio),
  tags: createListSchema(z.string(), { maxItems: limits.ProfileInput.tags.maxItems }).min(
    limits.ProfileInput.tags.minItems,
    { error: () => i18n.t('onboarding.tags.required') },
  ),
});

export type ProfileValues = z.infer<typeof profileSchema>;

export function toProfileValues(account: Account): ProfileValues {
  const { avatarMediaId, avatarUrl, displayName, handle, bio, tags } = account;
  const avatar = avatarMediaId && avatarUrl ? { id: avatarMediaId, url: avatarUrl } : null;
  return { avatar, displayName, handle, bio, tags };
}

export function toProfileInput({ avatar, ...fields }: ProfileValues): ProfileInput {
  return { ...fields, avatarMediaId: avatar?.id };
}
