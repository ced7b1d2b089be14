import type { people as english } from '../en/people';

export const people: typeof english = {
  follow: 'Seguir',
  following: 'Siguiendo',
  followName: 'Seguir a {{name}}',
  followingName: 'Siguiendo a {{name}}',
  sharedTags: 'En común: {{tags}}',
  tagPoints_one: '{{count, number}} punto en esta etiqueta',
  tagPoints_other: '{{count, number}} puntos en esta etiqueta',
  block: {
    action: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    description:
      'No verás sus aportaciones ni podrás escribirle, y viceversa. Dejarás de seguir a esta persona y ella a ti. No se lo diremos.',
    confirm: 'Bloquear',
    success: 'Has bloqueado a {{name}}',
  },
  unblock: {
    action: 'Desbloquear a {{name}}',
    title: '¿Desbloquear a {{name}}?',
    description: 'Podrá volver a ver tu perfil, seguirte y escribirte.',
    confirm: 'Desbloquear',
    success: 'Has desbloqueado a {{name}}',
  },
  blocked: {
    title: 'Personas bloqueadas',
    description: 'Estas personas no pueden ver lo que compartes ni escribirte, y tú no las ves.',
    empty: {
      title: 'No has bloqueado a nadie',
      description: 'Puedes bloquear a alguien desde el menú de su perfil.',
    },
  },
};
