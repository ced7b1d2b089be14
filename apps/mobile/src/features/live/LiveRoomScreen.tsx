import { Screen } from '../../components/Screen';

export function LiveRoomScreen() {
  return <Screen title="LiveRoom">{null}</Screen>; // TODO
}
