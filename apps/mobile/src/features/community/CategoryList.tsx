import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { CommunityCategory } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';
import { CATEGORY_ICONS } from '../communityList/categories';
import { CommunityList } from '../communityList/CommunityList';

export function CategoryList({ category }: { category: CommunityCategory }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const query = api.useCommunitiesInfiniteQuery({ category });
  return (
    <CommunityList
      query={query}
      empty={
        <EmptyState
          icon={CATEGORY_ICONS[category]}
          title={t('community.overview.emptyCategoryTitle')}
          description={t('community.suggested.emptyDescription')}
          action={{ label: t('community.create'), onPress: () => openScreen('CreateCommunity') }}
        />
      }
    />
  );
}
