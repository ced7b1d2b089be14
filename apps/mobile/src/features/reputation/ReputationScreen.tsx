import { Screen } from '../../components/Screen';

export function ReputationScreen() {
  return <Screen title="Reputation">{null}</Screen>; // TODO
}
