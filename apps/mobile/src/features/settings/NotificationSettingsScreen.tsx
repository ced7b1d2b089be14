import { Screen } from '../../components/Screen';

export function NotificationSettingsScreen() {
  return <Screen title="NotificationSettings">{null}</Screen>; // TODO
}
