import { Screen } from '../../components/Screen';

export function EarningsScreen() {
  return <Screen title="Earnings">{null}</Screen>; // TODO
}
