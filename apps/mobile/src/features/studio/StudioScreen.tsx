import { Screen } from '../../components/Screen';

export function StudioScreen() {
  return <Screen title="Studio">{null}</Screen>; // TODO
}
