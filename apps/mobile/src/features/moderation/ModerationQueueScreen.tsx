import { Screen } from '../../components/Screen';

export function ModerationQueueScreen() {
  return <Screen title="ModerationQueue">{null}</Screen>; // TODO
}
