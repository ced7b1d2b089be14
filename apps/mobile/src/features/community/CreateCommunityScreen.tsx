import { Screen } from '../../components/Screen';

export function CreateCommunityScreen() {
  return <Screen title="CreateCommunity">{null}</Screen>; // TODO
}
