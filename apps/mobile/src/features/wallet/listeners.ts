import type { StartListening } from '../../store/types';

export function registerWalletListeners(_startListening: StartListening) {
  // TODO
}
