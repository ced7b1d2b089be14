import { Screen } from '../../components/Screen';

export function EditProfileScreen() {
  return <Screen title="EditProfile">{null}</Screen>; // TODO
}
