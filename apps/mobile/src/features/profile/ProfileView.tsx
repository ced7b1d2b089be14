import { useState } from 'react';

import { api } from '../../api/api';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { BlockedProfile } from './BlockedProfile';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileToolbar } from './ProfileToolbar';

/** The scroll offset at which the display name has left the viewport. */
const NAME_SCROLL_OFFSET = 120;

interface ProfileViewProps {
  userId: string;
  isTabRoot?: boolean;
}

/** The whole screen of one profile, which the three profile routes share. */
export function ProfileView({ userId, isTabRoot = false }: ProfileViewProps) {
  const query = api.useGetProfileQuery({ id: userId });
  const [hasTitle, setHasTitle] = useState(false);
  return (
    <Screen
      header={
        <ProfileToolbar profile={query.currentData} hasTitle={hasTitle} isTabRoot={isTabRoot} />
      }
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) =>
          profile.isBlocked ? (
            <BlockedProfile profile={profile} />
          ) : (
            <ProfileContent
              profile={profile}
              onRefresh={query.refetch}
              onScroll={({ nativeEvent }) =>
                setHasTitle(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
