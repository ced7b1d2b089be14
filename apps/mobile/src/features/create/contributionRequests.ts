import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Contribution, ContributionUpdate } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { toAccessFields } from '../access/accessValue';
import { isUploaded } from '../media/attachment';
import { uploadAttachment } from '../media/uploadAttachment';
import { type ContributionValues, listAttachments } from './contributionValues';

/** A response omits the fields that an edit cleared, so a merge would keep their cached values. */
const CLEARED_FIELDS: Partial<Contribution> = {
  title: undefined,
  body: undefined,
  coinPrice: undefined,
  tier: undefined,
  preview: undefined,
  buyerFeedback: undefined,
};

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** Returns the fields that a create and an edit have in common. */
function toContentFields(values: ContributionValues) {
  const altTexts = listAttachments(values).map(({ id, altText = '' }) => [id, altText] as const);
  return {
    title: values.title,
    body: values.body,
    tags: values.tags,
    url: values.url || undefined,
    endsAt: values.endsAt ?? undefined,
    mediaIds: omitIfEmpty(values.attachments.map((attachment) => attachment.id)),
    mediaAltTexts: altTexts.length > 0 ? Object.fromEntries(altTexts) : undefined,
    pollOptions: omitIfEmpty(values.pollOptions.map((option) => option.label)),
    steps: omitIfEmpty(
      values.steps.map(({ body, attachments }) => ({ body, mediaId: attachments[0]?.id })),
    ),
    ...toAccessFields(values.access),
  } satisfies ContributionUpdate;
}

/** Resolves when the server holds every attachment. It shares the uploads that the fields started. */
export function waitForUploads(values: ContributionValues): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    Promise.all(
      listAttachments(values)
        .filter((attachment) => !isUploaded(attachment))
        .map((attachment) => dispatch(uploadAttachment(attachment))),
    );
}

export function createContribution(
  id: string,
  values: ContributionValues,
): AppThunk<Promise<Contribution>> {
  const { type, kind, skills } = values;
  const { audience, community } = values.audience;
  const input = { ...toContentFields(values), id, audience, communityId: community?.id };
  return (dispatch) => {
    if (type === 'opportunity') {
      const opportunityInput = { ...input, kind, skills };
      return dispatch(api.endpoints.createOpportunity.initiate({ opportunityInput })).unwrap();
    }
    const contributionInput = { ...input, type };
    return dispatch(api.endpoints.createContribution.initiate({ contributionInput })).unwrap();
  };
}

/** Saves an edit and applies it to every cached copy. */
export function updateContribution(
  contribution: Contribution,
  values: ContributionValues,
): AppThunk<Promise<void>> {
  const { id, opportunity } = contribution;
  return async (dispatch) => {
    // Skills go first, because the server derives empty tags from them.
    if (opportunity?.state === 'open') {
      const opportunityUpdate = { skills: values.skills };
      await dispatch(api.endpoints.updateOpportunity.initiate({ id, opportunityUpdate })).unwrap();
    }
    const contributionUpdate = toContentFields(values);
    const updatedContribution = await dispatch(
      api.endpoints.updateContribution.initiate({ id, contributionUpdate }),
    ).unwrap();
    dispatch(patchCachedEntity(contribution, { ...CLEARED_FIELDS, ...updatedContribution }));
  };
}
