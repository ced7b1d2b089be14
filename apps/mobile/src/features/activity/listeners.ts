import type { StartListening } from '../../store/types';

export function registerActivityListeners(_startListening: StartListening) {
  // TODO
}
