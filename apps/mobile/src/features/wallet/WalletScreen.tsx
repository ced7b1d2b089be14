import { Screen } from '../../components/Screen';

export function WalletScreen() {
  return <Screen title="Wallet">{null}</Screen>; // TODO
}
