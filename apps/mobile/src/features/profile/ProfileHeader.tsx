import { StyleSheet } from 'react-native';

import type { Profile } from '../../api/generated';
import { Column } from '../../components/Layout';
import { sizes } from '../../theme/tokens';
import { ReputationCard } from '../reputation/ReputationCard';
import { OwnerActions } from './OwnerActions';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileTags } from './ProfileTags';
import { VisitorActions } from './VisitorActions';

export function ProfileHeader({ profile, isOwn }: { profile: Profile; isOwn: boolean }) {
  return (
    <>
      <Column gap="sm" paddingHorizontal="lg">
        <ProfileIdentity profile={profile} />
        <Column style={styles.actions}>
          {isOwn ? <OwnerActions /> : <VisitorActions profile={profile} />}
        </Column>
        <ReputationCard profile={profile} />
      </Column>
      <ProfileTags profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: sizes.formColumn, alignSelf: 'center' },
});
