import { Screen } from '../../components/Screen';

export function NewThreadScreen() {
  return <Screen title="NewThread">{null}</Screen>; // TODO
}
