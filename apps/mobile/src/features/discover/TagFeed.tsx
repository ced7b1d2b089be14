import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';
import { ContributionList } from '../contribution/ContributionList';

export function TagFeed({ tag, feed }: { tag: string; feed: 'latest' | 'unanswered' }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const isUnanswered = feed === 'unanswered';
  const query = api.useTagFeedInfiniteQuery({ tag, unanswered: isUnanswered });
  return (
    <ContributionList
      query={query}
      empty={
        <EmptyState
          icon={isUnanswered ? 'check-all' : 'pound'}
          title={t(`discover.tag.${feed}.emptyTitle`)}
          description={t(`discover.tag.${feed}.emptyDescription`, { tag })}
          action={{
            label: t(`discover.tag.${feed}.emptyAction`),
            onPress: () =>
              openScreen('Compose', { type: isUnanswered ? 'question' : 'text', tags: [tag] }),
          }}
        />
      }
    />
  );
}
