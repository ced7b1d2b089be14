import { Screen } from '../../components/Screen';

export function ReviewReportScreen() {
  return <Screen title="ReviewReport">{null}</Screen>; // TODO
}
