import type { tags as english } from '../en/tags';

export const tags: typeof english = {
  placeholder: 'Añadir etiqueta',
  add: 'Añadir la etiqueta {{tag}}',
};
