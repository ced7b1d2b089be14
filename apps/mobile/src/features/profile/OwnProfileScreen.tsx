import { useAccount } from '../../hooks/useAccount';
import { ProfileView } from './ProfileView';

export function OwnProfileScreen() {
  return <ProfileView userId={useAccount().id} isTabRoot />;
}
