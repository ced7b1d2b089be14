import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function UserProfileScreen(_props: ScreenProps<'UserProfile'>) {
  return <Screen title="UserProfile">{null}</Screen>; // TODO
}
