import type { TFunction } from 'i18next';

import type { Contribution } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { stripMarkdown } from '../richText/markdownSyntax';
import { collapseWhitespace, truncateText } from '../richText/plainText';

/** Names the type. A media contribution is named after what it holds, unless it is locked. */
export function describeType(t: TFunction, { type, media }: Contribution): string {
  if (type !== 'media' || media.length === 0) return t(`common.contributionType.${type}`);
  return media[0]?.kind === 'video'
    ? t('contribution.video')
    : t('contribution.photos', { count: media.length });
}

/** Returns the body without markup, or the preview of a locked contribution. */
export function getExcerpt({ type, body, preview }: Contribution): string | undefined {
  if (!body) return preview;
  return type === 'guide' ? stripMarkdown(body) : collapseWhitespace(body);
}

/** States who can open a link to the contribution. Returns undefined if everyone can. */
export function describeLinkAudience(
  t: TFunction,
  { audience, author, community }: Contribution,
): string | undefined {
  if (audience === 'followers')
    return t('contribution.linkAudience.followers', { name: author.displayName });
  if (community?.visibility === 'private')
    return t('contribution.linkAudience.members', { community: community.name });
  return undefined;
}

/** Returns the text that identifies a contribution outside its row. */
export function getHeadline(t: TFunction, contribution: Contribution): string {
  // The body of a paid contribution must not reach the people with whom a buyer shares it.
  const summary = contribution.access === 'free' ? getExcerpt(contribution) : contribution.preview;
  const headline = contribution.title ?? summary ?? describeType(t, contribution);
  return truncateText(headline, limits.Title.maxLength);
}
