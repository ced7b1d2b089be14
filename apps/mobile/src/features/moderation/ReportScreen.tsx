import { Screen } from '../../components/Screen';

export function ReportScreen() {
  return <Screen title="Report">{null}</Screen>; // TODO
}
