import * as z from 'zod';

import type { Community, CommunitySettings } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createListSchema, createTextSchema } from '../../forms/schemas';
import { CATEGORIES } from '../communityList/categories';

export const VISIBILITIES = ['public', 'private'] as const;

// A blank rule is valid in the form; toCommunitySettings drops it.
const ruleSchema = z.object({
  text: createTextSchema({ maxLength: limits.CommunityRule.maxLength }),
});

export const communityFormSchema = z.object({
  name: createTextSchema(limits.CommunityName),
  category: z.enum(CATEGORIES),
  description: createTextSchema(limits.CommunityDescription),
  visibility: z.enum(VISIBILITIES),
  banner: z.object({ id: z.string(), url: z.string() }).nullable(),
  tags: createListSchema(z.string(), limits.CommunityTags),
  rules: createListSchema(ruleSchema, limits.CommunityRules),
});

export type CommunityFormValues = z.infer<typeof communityFormSchema>;

export const NEW_COMMUNITY_VALUES: CommunityFormValues = {
  name: '',
  category: 'interest',
  description: '',
  visibility: 'public',
  banner: null,
  tags: [],
  rules: [],
};

export function toFormValues(community: Community): CommunityFormValues {
  const { name, category, description, visibility, banner, tags, rules } = community;
  return {
    name,
    category,
    description,
    visibility,
    banner: banner ? { id: banner.id, url: banner.mediumUrl ?? banner.url } : null,
    tags,
    rules: rules.map((text) => ({ text })),
  };
}

export function toCommunitySettings({
  banner,
  rules,
  ...values
}: CommunityFormValues): CommunitySettings {
  return {
    ...values,
    bannerMediaId: banner?.id,
    rules: rules.map(({ text }) => text).filter((text) => text !== ''),
  };
}
