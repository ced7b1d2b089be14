import { Screen } from '../../components/Screen';

export function OwnProfileScreen() {
  return <Screen title="OwnProfile">{null}</Screen>; // TODO
}
