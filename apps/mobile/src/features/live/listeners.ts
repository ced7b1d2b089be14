import type { StartListening } from '../../store/types';

export function registerLiveListeners(_startListening: StartListening) {
  // TODO
}
