import type { StartListening } from '../../store/types';

export function registerDraftListeners(_startListening: StartListening) {
  // TODO
}
