import { Screen } from '../../components/Screen';

export function CommunitiesScreen() {
  return <Screen title="Communities">{null}</Screen>; // TODO
}
