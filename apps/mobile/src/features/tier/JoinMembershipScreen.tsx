import { Screen } from '../../components/Screen';

export function JoinMembershipScreen() {
  return <Screen title="JoinMembership">{null}</Screen>; // TODO
}
