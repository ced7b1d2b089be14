import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Column, Divider, Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ModeratedPost } from './ModeratedPost';
import { RemoveButton } from './RemoveButton';

/** Every published post of a community, including those that a block hides from its feed. */
export function ModeratedPostList({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const query = api.useModeratedContributionsInfiniteQuery({ id: communityId });
  return (
    <PagedList
      query={query}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: post }) => (
        // The key resets the row's state when the list recycles it.
        <Column key={post.id} gap="md" padding="lg">
          <ModeratedPost post={post} />
          <Row>
            <RemoveButton
              communityId={communityId}
              targetType="contribution"
              targetId={post.id}
              description={t('moderation.posts.removeDescription')}
            />
          </Row>
        </Column>
      )}
      empty={
        <EmptyState
          icon="text-box-outline"
          title={t('moderation.posts.emptyTitle')}
          description={t('moderation.posts.emptyDescription')}
        />
      }
    />
  );
}
