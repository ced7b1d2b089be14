import { Screen } from '../../components/Screen';

export function HostedLivesScreen() {
  return <Screen title="HostedLives">{null}</Screen>; // TODO
}
