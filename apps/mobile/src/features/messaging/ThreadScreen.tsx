import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ThreadScreen(_props: ScreenProps<'Thread'>) {
  return <Screen title="Thread">{null}</Screen>; // TODO
}
