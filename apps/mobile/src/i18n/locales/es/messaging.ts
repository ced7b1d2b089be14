import type { messaging as english } from '../en/messaging';

export const messaging: typeof english = {
  showEarlier: 'Ver mensajes anteriores',
  jumpToLatest: 'Ir al último mensaje',
};
