import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';
import { PersonList } from '../people/PersonList';

export function ChallengeParticipantsScreen({ route }: ScreenProps<'ChallengeParticipants'>) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const query = api.useChallengeParticipantsInfiniteQuery({ id: route.params.id });
  return (
    <Screen title={t('contribution.challenge.participants')}>
      <PersonList
        query={query}
        empty={
          <EmptyState
            icon={CONTRIBUTION_ICONS.challenge}
            title={t('contribution.challenge.emptyTitle')}
            description={t('contribution.challenge.emptyDescription')}
            action={{ label: t('contribution.challenge.emptyAction'), onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
