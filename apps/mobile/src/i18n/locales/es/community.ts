import type { community as english } from '../en/community';

export const community: typeof english = {
  create: 'Crear comunidad',
  requestToJoin: 'Solicitar unirme',
  sharedTags: 'Coincide con tus etiquetas: {{tags}}',
  memberCount_one: '{{count, number}} miembro',
  memberCount_other: '{{count, number}} miembros',
  category: {
    industry: 'Sector',
    interest: 'Interés',
    profession: 'Profesión',
    cause: 'Causa',
    goal: 'Meta',
  },
  visibility: { public: 'Pública', private: 'Privada' },
  membership: {
    join: { label: 'Unirme', labelWithName: 'Unirme a {{name}}' },
    request: { label: 'Solicitar', labelWithName: 'Solicitar unirme a {{name}}' },
    cancel: { label: 'Retirar solicitud', labelWithName: 'Retirar solicitud a {{name}}' },
    leave: { label: 'Miembro', labelWithName: 'Miembro de {{name}}' },
    manage: { label: 'Gestionar', labelWithName: 'Gestionar {{name}}' },
    sent: 'Solicitud enviada',
    cancelled: 'Solicitud retirada',
    pending: 'Los moderadores tienen tu solicitud. Verás su respuesta en Actividad.',
  },
  leave: {
    action: 'Salir de la comunidad',
    title: '¿Salir de {{name}}?',
    description: {
      public: 'Tus publicaciones se quedan en la comunidad y puedes volver cuando quieras.',
      private:
        'Perderás el acceso a sus publicaciones, también a las que desbloqueaste. Para volver tendrás que solicitarlo de nuevo.',
    },
    confirm: 'Salir',
    success: 'Saliste de {{name}}',
  },
  suggested: {
    emptyTitle: 'No hay sugerencias por ahora',
    emptyDescription: '¿Echas en falta algún tema? Crea la comunidad a la que te gustaría unirte.',
  },
};
