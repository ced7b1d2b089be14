import type { StartListening } from '../../store/types';

export function registerMediaListeners(_startListening: StartListening) {
  // TODO
}
