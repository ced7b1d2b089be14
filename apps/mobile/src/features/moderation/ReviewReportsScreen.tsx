import { Screen } from '../../components/Screen';

export function ReviewReportsScreen() {
  return <Screen title="ReviewReports">{null}</Screen>; // TODO
}
