import { Screen } from '../../components/Screen';

export function HandleProfileScreen() {
  return <Screen title="HandleProfile">{null}</Screen>; // TODO
}
