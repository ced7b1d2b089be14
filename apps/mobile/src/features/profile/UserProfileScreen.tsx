import type { ScreenProps } from '../../navigation/routes';
import { ProfileView } from './ProfileView';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>) {
  return <ProfileView userId={route.params.id} />;
}
