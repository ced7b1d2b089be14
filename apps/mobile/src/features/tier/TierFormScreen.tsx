import { Screen } from '../../components/Screen';

export function TierFormScreen() {
  return <Screen title="TierForm">{null}</Screen>; // TODO
}
