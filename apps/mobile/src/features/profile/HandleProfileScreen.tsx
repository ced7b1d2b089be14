import { api } from '../../api/api';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileView } from './ProfileView';

/** The target of mentions and shared links, which carry a handle instead of an id. */
export function HandleProfileScreen({ route }: ScreenProps<'HandleProfile'>) {
  const query = api.useGetUserByHandleQuery({ handle: route.params.handle });
  if (query.currentData) return <ProfileView userId={query.currentData.id} />;
  return (
    <Screen>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
