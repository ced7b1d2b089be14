import type { search as english } from '../en/search';

export const search: typeof english = {
  placeholder: 'Buscar en Goodturn',
  introduction: 'Encuentra respuestas, guías, personas, comunidades, oportunidades y Directos.',
  ownTags: 'Tus etiquetas',
  otherTags: 'Más para explorar',
  seeAll: 'Ver todo',
  seeAllOfKind: 'Ver todo: {{kind}}',
  tabs: {
    all: 'Todo',
    contributions: 'Aportaciones',
    people: 'Personas',
    communities: 'Comunidades',
    opportunities: 'Oportunidades',
    live: 'Directos',
  },
  recent: {
    title: 'Búsquedas recientes',
    clear: 'Borrar todo',
    remove: 'Quitar «{{term}}» de las búsquedas recientes',
  },
  noResults: {
    title: 'Sin resultados para «{{term}}»',
    browseTags: 'O explora tus etiquetas',
    filtered: {
      description: 'Puede que haya algo fuera de este filtro.',
      action: 'Buscar en todo',
    },
    unfiltered: {
      description:
        'Prueba con menos palabras, escríbelo de otra forma o pregunta. Puede que alguien lo sepa.',
      action: 'Hacer una pregunta',
    },
  },
};
