import { Screen } from '../../components/Screen';

export function CodeScreen() {
  return <Screen title="Code">{null}</Screen>; // TODO
}
