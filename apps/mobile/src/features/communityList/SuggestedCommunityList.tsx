import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';
import { CommunityList } from './CommunityList';

/** The communities that the viewer could join, ranked by shared tags. */
export function SuggestedCommunityList() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useSuggestedCommunitiesInfiniteQuery({});
  return (
    <CommunityList
      query={query}
      empty={
        <EmptyState
          icon="account-group-outline"
          title={t('community.suggested.emptyTitle')}
          description={t('community.suggested.emptyDescription')}
          action={{ label: t('community.create'), onPress: () => openScreen('CreateCommunity') }}
        />
      }
    />
  );
}
