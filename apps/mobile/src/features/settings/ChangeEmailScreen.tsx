import { Screen } from '../../components/Screen';

export function ChangeEmailScreen() {
  return <Screen title="ChangeEmail">{null}</Screen>; // TODO
}
