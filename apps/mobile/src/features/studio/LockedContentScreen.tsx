import { Screen } from '../../components/Screen';

export function LockedContentScreen() {
  return <Screen title="LockedContent">{null}</Screen>; // TODO
}
