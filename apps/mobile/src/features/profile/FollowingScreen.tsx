import { Screen } from '../../components/Screen';

export function FollowingScreen() {
  return <Screen title="Following">{null}</Screen>; // TODO
}
