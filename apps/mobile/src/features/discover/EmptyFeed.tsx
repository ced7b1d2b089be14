import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';

export function EmptyFeed({ feed }: { feed: 'forYou' | 'following' }) {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('discover.emptyFeed.title')}
      description={t(`discover.emptyFeed.${feed}`)}
      action={{
        label: t('discover.emptyFeed.action'),
        onPress: () => openTab('Discover', { segment: 'people' }),
      }}
    />
  );
}
