import { Screen } from '../../components/Screen';

export function UnlockedItemsScreen() {
  return <Screen title="UnlockedItems">{null}</Screen>; // TODO
}
