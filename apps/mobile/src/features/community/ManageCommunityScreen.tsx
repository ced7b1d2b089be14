import { Screen } from '../../components/Screen';

export function ManageCommunityScreen() {
  return <Screen title="ManageCommunity">{null}</Screen>; // TODO
}
