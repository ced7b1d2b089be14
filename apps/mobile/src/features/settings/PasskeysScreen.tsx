import { Screen } from '../../components/Screen';

export function PasskeysScreen() {
  return <Screen title="Passkeys">{null}</Screen>; // TODO
}
