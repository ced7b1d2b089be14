import { Screen } from '../../components/Screen';

export function ComposeScreen() {
  return <Screen title="Compose">{null}</Screen>; // TODO
}
