import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ContributionScreen(_props: ScreenProps<'Contribution'>) {
  return <Screen title="Contribution">{null}</Screen>; // TODO
}
