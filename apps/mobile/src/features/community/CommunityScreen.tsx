import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function CommunityScreen(_props: ScreenProps<'Community'>) {
  return <Screen title="Community">{null}</Screen>; // TODO
}
