import { Screen } from '../../components/Screen';

export function PasskeyOfferScreen() {
  return <Screen title="PasskeyOffer">{null}</Screen>; // TODO
}
