import { Screen } from '../../components/Screen';

export function PayoutsScreen() {
  return <Screen title="Payouts">{null}</Screen>; // TODO
}
