import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { PagedRows } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { canModerate } from '../communityList/membership';
import { EmptyCommunityTab } from './EmptyCommunityTab';
import { ManagementHeader } from './ManagementHeader';
import { MemberRow } from './MemberRow';
import { RoleRequiredState } from './RoleRequiredState';
import { useMemberRows } from './useMemberRows';

export function ManageCommunityScreen({ route: { params } }: ScreenProps<'ManageCommunity'>) {
  const { t } = useTranslation();
  const communityQuery = api.useGetCommunityQuery({ id: params.id });
  const members = useMemberRows(params.id, 'active');
  return (
    <Screen title={t('community.manage.title')}>
      <QueryView query={communityQuery}>
        {(community) =>
          canModerate(community) ? (
            <PagedRows
              {...members}
              onRefresh={communityQuery.refetch}
              header={<ManagementHeader community={community} />}
              renderItem={({ item }) => <MemberRow community={community} member={item} />}
              empty={<EmptyCommunityTab community={community} tab="members" />}
            />
          ) : (
            <RoleRequiredState requiredRole="moderator" />
          )
        }
      </QueryView>
    </Screen>
  );
}
