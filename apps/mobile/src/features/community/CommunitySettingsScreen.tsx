import { Screen } from '../../components/Screen';

export function CommunitySettingsScreen() {
  return <Screen title="CommunitySettings">{null}</Screen>; // TODO
}
