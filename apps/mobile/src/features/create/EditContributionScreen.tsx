import { Screen } from '../../components/Screen';

export function EditContributionScreen() {
  return <Screen title="EditContribution">{null}</Screen>; // TODO
}
