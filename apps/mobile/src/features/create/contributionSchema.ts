import dayjs from 'dayjs';
import * as z from 'zod';

import type { ContributionType, OpportunityKind } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createFieldIssue, createListSchema, createTextSchema } from '../../forms/schemas';
import { i18n } from '../../i18n/i18n';
import { accessSchema } from '../access/accessValue';
import type { AudienceValue } from '../audience/audienceValue';
import type { Attachment } from '../media/attachment';
import { collapseWhitespace } from '../richText/plainText';
import { parseWebUrl } from '../richText/webUrl';
import type { ContributionValues } from './contributionValues';
import { type ContentFieldName, isFieldRequired } from './formLayouts';

/** The URL parser encodes white space, which the server refuses. */
function isResourceUrl(text: string): boolean {
  return !/\s/.test(text) && parseWebUrl(text) !== null;
}

function reportDuplicateOptions(options: { label: string }[], context: z.RefinementCtx) {
  const labels = options.map((option) => option.label.toLowerCase());
  labels.forEach((label, index) => {
    if (labels.indexOf(label) === index) return;
    const message = i18n.t('errors.field.duplicate');
    context.addIssue({ code: 'custom', path: [index, 'label'], message });
  });
}

const attachmentsSchema = z
  .array(z.custom<Attachment>())
  .refine((attachments) => attachments.every((attachment) => !attachment.failure), {
    error: () => i18n.t('create.error.failedUpload'),
  });

/** `publishedEndsAt` stays valid after it has passed, so that a closed contribution can be edited. */
export function createContributionSchema(
  type: ContributionType,
  publishedEndsAt?: string,
): z.ZodType<ContributionValues, ContributionValues> {
  const getMinimum = (name: ContentFieldName, minimum = 1) =>
    isFieldRequired(type, name) ? minimum : 0;

  return z.object({
    type: z.literal(type),
    kind: z.custom<OpportunityKind>(),
    // The title's input wraps, so pasted text keeps its line breaks.
    title: createTextSchema({ ...limits.Title, minLength: getMinimum('title') }).overwrite(
      collapseWhitespace,
    ),
    body: createTextSchema({ ...limits.Body, minLength: getMinimum('body') }),
    url: createTextSchema({ ...limits.ResourceUrl, minLength: getMinimum('url') }).refine(
      (url) => url === '' || isResourceUrl(url),
      { error: () => i18n.t('create.error.url') },
    ),
    attachments: attachmentsSchema.min(getMinimum('attachments'), {
      error: () => i18n.t('create.error.attachments'),
    }),
    pollOptions: createListSchema(z.object({ label: createTextSchema(limits.PollOptionLabel) }), {
      ...limits.PollOptionLabels,
      minItems: getMinimum('pollOptions', limits.PollOptionLabels.minItems),
    }).superRefine(reportDuplicateOptions),
    steps: createListSchema(
      z.object({
        body: createTextSchema(limits.GuideStepInput.body),
        attachments: attachmentsSchema,
      }),
      { ...limits.GuideStepInputs, minItems: getMinimum('steps') },
    ),
    skills: createListSchema(z.string(), { ...limits.Skills, minItems: getMinimum('skills') }),
    endsAt: z
      .string()
      .nullable()
      .refine(
        (endsAt) => endsAt !== null || !isFieldRequired(type, 'endsAt'),
        createFieldIssue('required'),
      )
      .refine(
        (endsAt) => endsAt === null || endsAt === publishedEndsAt || dayjs().isBefore(endsAt),
        createFieldIssue('in_past'),
      ),
    tags: createListSchema(z.string(), limits.ContributionTags),
    audience: z.custom<AudienceValue>(),
    access: accessSchema,
  });
}
