import { Screen } from '../../components/Screen';

export function CreateScreen() {
  return <Screen title="Create">{null}</Screen>; // TODO
}
