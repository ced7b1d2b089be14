import type { StartListening } from '../../store/types';

export function registerMessagingListeners(_startListening: StartListening) {
  // TODO
}
