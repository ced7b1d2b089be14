import type { ContributionType } from '../../api/generated';
import type { ContributionValues } from './contributionValues';

export type ContentFieldName = Exclude<
  keyof ContributionValues,
  'type' | 'tags' | 'audience' | 'access'
>;

interface FormLayout {
  /** In display order. Audience, tags and access follow them in every form. */
  fields: ContentFieldName[];
  requiredFields: ContentFieldName[];
}

export const FORM_LAYOUTS: Record<ContributionType, FormLayout> = {
  text: { fields: ['title', 'body'], requiredFields: ['body'] },
  media: { fields: ['attachments', 'title', 'body'], requiredFields: ['attachments'] },
  question: { fields: ['title', 'body'], requiredFields: ['title'] },
  poll: {
    fields: ['title', 'pollOptions', 'endsAt', 'body'],
    requiredFields: ['title', 'pollOptions', 'endsAt'],
  },
  guide: { fields: ['title', 'body', 'steps'], requiredFields: ['title', 'steps'] },
  resource: { fields: ['url', 'title', 'body'], requiredFields: ['url', 'body'] },
  challenge: { fields: ['title', 'body', 'endsAt'], requiredFields: ['body', 'endsAt'] },
  opportunity: {
    fields: ['kind', 'title', 'body', 'skills', 'endsAt'],
    requiredFields: ['kind', 'title', 'skills'],
  },
};

export function isFieldRequired(type: ContributionType, name: ContentFieldName): boolean {
  return FORM_LAYOUTS[type].requiredFields.includes(name);
}
