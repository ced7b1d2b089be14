import { Screen } from '../../components/Screen';

export function ReviewCreatorsScreen() {
  return <Screen title="ReviewCreators">{null}</Screen>; // TODO
}
