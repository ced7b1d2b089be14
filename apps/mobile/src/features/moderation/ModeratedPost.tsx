import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { ExpandableText } from '../../components/ExpandableText';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AuthorLine } from '../contribution/AuthorLine';
import { RowBadges } from '../contribution/RowBadges';
import { MediaCarousel } from '../media/MediaCarousel';

const COLLAPSED_LINE_COUNT = 6;

function joinPostText({ preview, body, steps = [], poll, url, tags }: Contribution): string {
  const paragraphs = [
    preview,
    body,
    ...steps.map((step) => step.body),
    poll?.options.map((option) => option.label).join('\n'),
    url,
    tags.map((tag) => `#${tag}`).join(' '),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** A post's whole content as plain text, because a block can hide its own screen from a moderator. */
export function ModeratedPost({ post }: { post: Contribution }) {
  const { t } = useTranslation();
  const text = joinPostText(post);
  const stepMedia = post.steps?.flatMap((step) => step.media ?? []) ?? [];
  return (
    <Column gap="sm">
      <AuthorLine contribution={post} omittedPart="community" />
      {post.title !== undefined && <Text variant="title">{post.title}</Text>}
      {text !== '' && (
        <ExpandableText variant="content" numberOfLines={COLLAPSED_LINE_COUNT}>
          {text}
        </ExpandableText>
      )}
      <MediaCarousel media={[...post.media, ...stepMedia]} variant="row" />
      <RowBadges contribution={post} />
      {post.isLocked && (
        <Text variant="caption" color="textTertiary">
          {t('moderation.posts.lockedHint')}
        </Text>
      )}
    </Column>
  );
}
