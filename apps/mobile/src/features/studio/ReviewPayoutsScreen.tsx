import { Screen } from '../../components/Screen';

export function ReviewPayoutsScreen() {
  return <Screen title="ReviewPayouts">{null}</Screen>; // TODO
}
