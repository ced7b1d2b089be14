import { Screen } from '../../components/Screen';

export function TiersScreen() {
  return <Screen title="Tiers">{null}</Screen>; // TODO
}
