import { Screen } from '../../components/Screen';

export function FollowersScreen() {
  return <Screen title="Followers">{null}</Screen>; // TODO
}
