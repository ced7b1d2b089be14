import type { discover as english } from '../en/discover';

export const discover: typeof english = {
  segments: {
    forYou: 'Para ti',
    following: 'Siguiendo',
    people: 'Personas',
    communities: 'Comunidades',
    opportunities: 'Oportunidades',
    live: 'Directos',
  },
  suggestions: {
    title: 'Sigue a algunas personas o únete a una comunidad',
    description: 'Elige todas las que quieras. Primero van las más afines a tus etiquetas.',
    people: 'Personas que seguir',
    communities: 'Comunidades a las que unirte',
    morePeople: 'Ver más personas',
    moreCommunities: 'Ver más comunidades',
    showFeed: 'Ver mis novedades',
  },
  emptyFeed: {
    title: 'Aún no hay nada que leer',
    forYou: 'Tu gente y tus comunidades todavía no han compartido nada.',
    following: 'Aquí aparece lo tuyo y lo de las personas que sigues, con lo más reciente primero.',
    action: 'Buscar personas que seguir',
  },
  people: {
    emptyTitle: 'No hay más sugerencias',
    emptyDescription: 'Aquí aparecerán las personas que se unan a Goodturn.',
    emptyAction: 'Buscar comunidades',
  },
  opportunities: {
    own: { title: 'Tus oportunidades', subtitle: 'Las que publicaste y respondiste' },
    skill: {
      label: 'Habilidad',
      placeholder: 'Escribe o elige una',
      title: 'Filtrar por habilidad',
      submit: 'Ver oportunidades',
    },
    empty: {
      title: 'No hay oportunidades abiertas',
      description: 'Pide que te echen una mano u ofrece algo que sepas hacer.',
      action: 'Publicar una oportunidad',
    },
    noMatches: {
      title: 'Nada coincide por ahora',
      description: 'Ninguna oportunidad abierta encaja con estos filtros.',
      action: 'Quitar filtros',
    },
  },
  tag: {
    add: { label: 'Añadir', description: 'Añadir a tus etiquetas' },
    added: { label: 'Añadida', description: 'Añadida a tus etiquetas' },
    addSuccess: 'Añadida a tus etiquetas. Verás más sobre este tema en Para ti.',
    removeSuccess: 'Quitada de tus etiquetas',
    tooFew: 'Es tu única etiqueta. Añade otra antes de quitarla.',
    tooMany: 'Ya tienes {{value, number}} etiquetas. Quita una para añadir esta.',
    latest: {
      label: 'Recientes',
      emptyTitle: 'Aún no hay nada',
      emptyDescription: 'Estrena esta etiqueta compartiendo algo sobre {{tag}}.',
      emptyAction: 'Compartir algo',
    },
    unanswered: {
      label: 'Sin respuesta',
      emptyTitle: 'No hay preguntas abiertas',
      emptyDescription: 'Nadie espera una respuesta sobre {{tag}}.',
      emptyAction: 'Hacer una pregunta',
    },
    people: {
      label: 'Más útiles',
      emptyTitle: 'Nadie ha ganado puntos aquí',
      emptyDescription: 'Ayuda a alguien con {{tag}} para estrenar esta lista.',
      emptyAction: 'Ver preguntas abiertas',
    },
  },
};
