import type { opportunity as english } from '../en/opportunity';

export const opportunity: typeof english = {
  kind: { need: 'Busca ayuda', offer: 'Ofrece ayuda' },
  pastKind: { need: 'Pidió ayuda', offer: 'Ofreció ayuda' },
  state: {
    open: 'Abierta',
    in_progress: 'En curso',
    completed: 'Completada',
    cancelled: 'Cancelada',
  },
  status: 'Estado: {{state}}',
  skills: 'Habilidades:',
  deadline: 'Responde hasta el {{date}}',
  deadlinePassed: 'El plazo terminó el {{date}}',
  extendDeadline: 'Ampliar el plazo',
  responseCount_one: '{{count, number}} propuesta',
  responseCount_other: '{{count, number}} propuestas',
  responseState: { pending: 'En espera', accepted: 'Aceptada', declined: 'Rechazada' },
  responsesFailed: 'No se pudieron cargar las propuestas.',
  ownResponse: 'Tu propuesta',
  showMore: 'Ver más propuestas',
  firstCollaboration: 'Primera colaboración',
  collaborationCount_one: '{{count, number}} colaboración completada',
  collaborationCount_other: '{{count, number}} colaboraciones completadas',
  respond: {
    action: 'Responder',
    reward: 'Al terminar, cada persona gana {{points}} de reputación.',
    title: 'Responder a {{name}}',
    label: 'Tu mensaje',
    placeholder: {
      need: 'Cuenta cómo puedes ayudar y cuándo tienes tiempo',
      offer: 'Cuenta qué necesitas y para cuándo',
    },
    hint: 'Solo lo verá {{name}}.',
    submit: 'Enviar propuesta',
  },
  accept: {
    action: 'Aceptar',
    label: 'Aceptar a {{name}}',
    title: '¿Colaborar con {{name}}?',
    description:
      'Se abrirá una conversación con esta persona y se rechazarán las demás propuestas.',
  },
  decline: {
    action: 'Rechazar',
    label: 'Rechazar a {{name}}',
    title: '¿Rechazar la propuesta de {{name}}?',
    description: 'Le avisaremos. No podrá volver a responder a esta oportunidad.',
  },
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar tu propuesta?',
    description: 'Tu mensaje se eliminará. Puedes volver a responder mientras siga abierta.',
  },
  complete: {
    action: 'Completar',
    title: '¿El trabajo está terminado?',
    description: 'Cada persona gana {{points}} de reputación. No se puede deshacer.',
    dismiss: 'Todavía no',
  },
  cancel: {
    action: 'Cancelar oportunidad',
    title: '¿Cancelar esta oportunidad?',
    description: {
      open: 'Se rechazarán las propuestas en espera. No podrás reabrirla.',
      in_progress: 'La colaboración termina y nadie gana reputación. No podrás reabrirla.',
    },
    dismiss: 'Mantenerla',
    success: 'Oportunidad cancelada',
  },
  collaboration: {
    title: 'Tu colaboración',
    in_progress: {
      title: 'Colaboras con {{name}}',
      description: 'Cada persona gana {{points}} de reputación cuando se complete.',
    },
    completed: {
      title: 'Completada con {{name}}',
      description: 'Cada persona ganó {{points}} de reputación.',
    },
    openThread: 'Abrir conversación',
    loadFailed: 'No se pudo cargar la conversación.',
  },
  notice: {
    noResponses: {
      title: 'Aún no hay propuestas',
      description: 'Aparecerán aquí y solo tú podrás leerlas.',
    },
    pastDeadline: { title: 'El plazo ha terminado', description: 'Ya no admite más propuestas.' },
    in_progress: { title: 'Ya se eligió a alguien', description: 'Ya no admite más propuestas.' },
    completed: { title: 'Ya está hecho', description: 'La colaboración se completó.' },
    cancelled: {
      title: 'Se canceló',
      description: 'Ya no admite propuestas ni da reputación.',
    },
  },
  own: {
    title: 'Tus oportunidades',
    create: 'Nueva oportunidad',
    responseTo: 'Tu propuesta a {{name}}',
    poster: {
      tab: 'Publicadas',
      emptyTitle: 'Aún no has publicado ninguna',
      emptyDescription: 'Pide ayuda u ofrece una habilidad y sigue aquí las propuestas.',
      emptyAction: 'Publicar una oportunidad',
    },
    responder: {
      tab: 'Respondidas',
      emptyTitle: 'Aún no has respondido a ninguna',
      emptyDescription: 'Puede que alguien necesite justo lo que tú sabes.',
      emptyAction: 'Buscar oportunidades',
    },
  },
};
