import { Screen } from '../../components/Screen';

export function TagScreen() {
  return <Screen title="Tag">{null}</Screen>; // TODO
}
