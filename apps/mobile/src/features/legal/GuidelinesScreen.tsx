import { Screen } from '../../components/Screen';

export function GuidelinesScreen() {
  return <Screen title="Guidelines">{null}</Screen>; // TODO
}
