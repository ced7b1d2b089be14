import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  share: 'Compartir perfil',
  settings: 'Ajustes',
  edit: 'Editar',
  wallet: 'Monedero',
  studio: 'Estudio',
  review: 'Revisión',
  reviewWithCount: 'Revisión · {{value, number}}',
  message: 'Mensaje',
  joinMembership: 'Hacerme miembro',
  followsYou: 'Te sigue',
  followerCount_one: '{{value}} seguidor',
  followerCount_other: '{{value}} seguidores',
  followingCount_one: '{{value}} seguido',
  followingCount_other: '{{value}} seguidos',
  blocked: 'No ves las aportaciones de @{{handle}} ni puedes escribirle, y viceversa.',
  visitorEmpty: 'Cuando {{name}} escriba alguna, aparecerá aquí.',
  tabs: {
    contributions: {
      label: 'Aportaciones',
      emptyTitle: 'Aún no hay aportaciones',
      emptyDescription: 'Lo que sabes puede ayudar a alguien.',
      emptyAction: 'Compartir algo',
    },
    replies: {
      label: 'Respuestas',
      emptyTitle: 'Aún no hay respuestas',
      emptyDescription: 'Responder preguntas es la forma más rápida de ganar reputación.',
      emptyAction: 'Buscar preguntas que responder',
    },
    saved: {
      label: 'Guardado',
      emptyTitle: 'Aún no has guardado nada',
      emptyDescription: 'Toca el marcador de lo que quieras conservar. Solo tú ves esta lista.',
      emptyAction: 'Buscar algo que leer',
    },
  },
  followers: {
    title: 'Seguidores',
    emptyTitle: 'Aún no hay seguidores',
    ownerEmpty: 'La gente te encuentra por lo que compartes y respondes.',
    visitorEmpty: 'Quien siga a esta persona aparecerá aquí.',
    emptyAction: 'Compartir algo',
  },
  following: {
    title: 'Siguiendo',
    emptyTitle: 'Aún no hay nadie aquí',
    ownerEmpty: 'Sigue a otras personas para ver lo que comparten.',
    visitorEmpty: 'Aquí aparecerán las personas a las que siga.',
    emptyAction: 'Buscar personas',
  },
  removeFollower: {
    action: 'Quitar a {{name}}',
    title: '¿Quitar a {{name}} de tus seguidores?',
    description:
      'Dejará de ver lo que compartes con tus seguidores, salvo que vuelva a seguirte. No se lo diremos.',
    confirm: 'Quitar de seguidores',
    success: '{{name}} ya no te sigue',
  },
};
