import { Screen } from '../../components/Screen';

export function MembershipsScreen() {
  return <Screen title="Memberships">{null}</Screen>; // TODO
}
