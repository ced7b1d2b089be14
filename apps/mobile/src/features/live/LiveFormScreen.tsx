import { Screen } from '../../components/Screen';

export function LiveFormScreen() {
  return <Screen title="LiveForm">{null}</Screen>; // TODO
}
