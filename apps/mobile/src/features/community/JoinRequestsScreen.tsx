import { Screen } from '../../components/Screen';

export function JoinRequestsScreen() {
  return <Screen title="JoinRequests">{null}</Screen>; // TODO
}
