import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { PersonList } from '../people/PersonList';

/** The people with the most points in `tag`. */
export function TagPeople({ tag, onShowQuestions }: { tag: string; onShowQuestions: () => void }) {
  const { t } = useTranslation();
  const query = api.useTagPeopleInfiniteQuery({ tag });
  return (
    <PersonList
      query={query}
      empty={
        <EmptyState
          icon="sprout-outline"
          iconColor="reputation"
          title={t('discover.tag.people.emptyTitle')}
          description={t('discover.tag.people.emptyDescription', { tag })}
          action={{ label: t('discover.tag.people.emptyAction'), onPress: onShowQuestions }}
        />
      }
    />
  );
}
