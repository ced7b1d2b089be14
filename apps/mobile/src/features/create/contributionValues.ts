import type {
  CommunitySummary,
  Contribution,
  ContributionType,
  OpportunityKind,
} from '../../api/generated';
import { type AccessValue, DEFAULT_ACCESS_VALUE, toAccessValue } from '../access/accessValue';
import { type AudienceValue, toAudienceValue } from '../audience/audienceValue';
import { type Attachment, toAttachment } from '../media/attachment';

/** The form values of every type, as a draft stores them. Fields of other types stay empty. */
export interface ContributionValues {
  type: ContributionType;
  kind: OpportunityKind;
  title: string;
  body: string;
  url: string;
  attachments: Attachment[];
  pollOptions: { label: string }[];
  steps: { body: string; attachments: Attachment[] }[];
  skills: string[];
  endsAt: string | null;
  tags: string[];
  audience: AudienceValue;
  access: AccessValue;
}

export function createEmptyValues(
  type: ContributionType,
  community?: CommunitySummary,
): ContributionValues {
  return {
    type,
    kind: 'need',
    title: '',
    body: '',
    url: '',
    attachments: [],
    pollOptions: type === 'poll' ? [{ label: '' }, { label: '' }] : [],
    steps: type === 'guide' ? [{ body: '', attachments: [] }] : [],
    skills: [],
    endsAt: null,
    tags: [],
    audience: toAudienceValue(community),
    access: DEFAULT_ACCESS_VALUE,
  };
}

export function toContributionValues(contribution: Contribution): ContributionValues {
  const { type, title = '', body = '', url = '', steps = [], tags, opportunity } = contribution;
  const skills = opportunity?.skills ?? [];
  return {
    type,
    kind: opportunity?.kind ?? 'need',
    title,
    body,
    url,
    attachments: contribution.media.map(toAttachment),
    pollOptions: contribution.poll?.options.map(({ label }) => ({ label })) ?? [],
    steps: steps.map((step) => ({
      body: step.body,
      attachments: step.media ? [toAttachment(step.media)] : [],
    })),
    skills,
    endsAt: contribution.endsAt ?? null,
    // The server fills an opportunity's empty tags with its skills.
    tags: tags.join() === skills.join() ? [] : tags,
    audience: { audience: contribution.audience, community: contribution.community },
    access: toAccessValue(contribution),
  };
}

export function listAttachments({ attachments, steps }: ContributionValues): Attachment[] {
  return [...attachments, ...steps.flatMap((step) => step.attachments)];
}

/** Returns the most descriptive text that the user has entered, if there is any. */
export function findSummaryText(values: ContributionValues): string | undefined {
  return [
    values.title,
    values.body,
    values.url,
    ...values.pollOptions.map((option) => option.label),
    ...values.steps.map((step) => step.body),
    ...values.skills,
    ...values.tags,
    values.access.preview,
  ]
    .map((text) => text.trim())
    .find((text) => text !== '');
}

/** Choices alone, such as an audience or a date, are not content. */
export function hasContent(values: ContributionValues): boolean {
  return findSummaryText(values) !== undefined || listAttachments(values).length > 0;
}
