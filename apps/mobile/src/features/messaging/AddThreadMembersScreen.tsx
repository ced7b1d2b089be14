import { Screen } from '../../components/Screen';

export function AddThreadMembersScreen() {
  return <Screen title="AddThreadMembers">{null}</Screen>; // TODO
}
