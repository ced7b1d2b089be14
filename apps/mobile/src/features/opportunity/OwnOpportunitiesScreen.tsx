import { Screen } from '../../components/Screen';

export function OwnOpportunitiesScreen() {
  return <Screen title="OwnOpportunities">{null}</Screen>; // TODO
}
