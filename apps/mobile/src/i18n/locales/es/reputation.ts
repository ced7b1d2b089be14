import type { reputation as english } from '../en/reputation';

export const reputation: typeof english = {
  title: 'Reputación',
  explanation:
    'Los puntos solo se ganan siendo útil. No hay «me gusta», y los seguidores y las Monedas nunca cuentan.',
  peopleHelped_zero: 'Dando los primeros pasos',
  peopleHelped_one: 'Ayudó a {{count, number}} persona',
  peopleHelped_other: 'Ayudó a {{count, number}} personas',
  byKind: 'Cómo se ganan puntos',
  byTag: 'Puntos por etiqueta',
  history: 'Historial',
  repeatedEvent: '{{eventName}} {{value, number}} veces',
  showAllTags: 'Ver las {{value, number}} etiquetas',
  tagPoints_one: '{{tag}}, {{count, number}} punto',
  tagPoints_other: '{{tag}}, {{count, number}} puntos',
  kind: {
    accepted_answer: {
      shortName: 'Respuestas',
      name: 'Respuestas aceptadas',
      rule: '+15 por cada una',
      event: 'Respuesta aceptada',
      reversal: 'La respuesta ya no está aceptada',
    },
    helpful_mark: {
      shortName: 'Útil',
      name: 'Marcas de útil',
      rule: '+2 cada una, hasta 20 puntos al día',
      event: 'Marcado como útil',
      reversal: 'Marca de útil retirada',
    },
    collab_completed: {
      shortName: 'Colabs.',
      name: 'Colaboraciones completadas',
      rule: '+20 para las dos personas',
      event: 'Colaboración completada',
      reversal: 'Colaboración eliminada',
    },
    participation_week: {
      shortName: 'Semanas',
      name: 'Semanas activas',
      rule: '+3 por publicar o responder tres veces en una semana',
      event: 'Semana activa',
      reversal: 'La semana activa ya no cuenta',
    },
    report_upheld: {
      shortName: 'Denuncias',
      name: 'Denuncias confirmadas',
      rule: '−30 por incumplir las normas',
      event: 'Denuncia confirmada',
      reversal: 'Denuncia revocada',
    },
  },
  empty: {
    title: 'Aún no hay puntos',
    description: 'Cada punto aparecerá aquí, con un enlace a su origen.',
    action: 'Buscar preguntas que responder',
  },
};
