import { Screen } from '../../components/Screen';

export function BlockedPeopleScreen() {
  return <Screen title="BlockedPeople">{null}</Screen>; // TODO
}
