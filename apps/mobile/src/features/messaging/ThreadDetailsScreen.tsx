import { Screen } from '../../components/Screen';

export function ThreadDetailsScreen() {
  return <Screen title="ThreadDetails">{null}</Screen>; // TODO
}
