import type { reply as english } from '../en/reply';

export const reply: typeof english = {
  answers: {
    title_one: '{{count, number}} respuesta',
    title_other: '{{count, number}} respuestas',
    emptyTitle: 'Aún no hay respuestas',
    emptyDescription: '¿Sabes algo del tema? Una respuesta aceptada da 15 puntos.',
    ownEmptyDescription: 'Te avisaremos en Actividad cuando alguien responda.',
  },
  replies: {
    title: 'Respuestas',
    emptyTitle: 'Aún no hay respuestas',
    emptyDescription: 'Añade lo que sabes o haz una pregunta.',
    ownEmptyDescription: 'Te avisaremos en Actividad cuando alguien responda.',
  },
  entries: 'Entregas',
  tagPoints: '{{points, number}} en {{tag}}',
  menuTitle: 'Respuesta',
  menuLabel: 'Opciones de la respuesta',
  accepted: 'Aceptada',
  replyTo: 'Responder a {{name}}',
  sent: 'Respuesta enviada',
  composer: {
    answer: 'Escribe una respuesta',
    reply: 'Escribe una respuesta',
    publicReply: 'Responde en público',
    entry: 'Escribe tu entrega',
    entryToggle: 'Enviar como mi entrega',
  },
  accept: {
    action: 'Aceptar',
    changeAction: 'Aceptar esta',
    label: '{{action}}: respuesta de {{name}}',
    changeTitle: '¿Aceptar esta respuesta en su lugar?',
    changeDescription: 'La respuesta que aceptaste antes pierde su marca y sus puntos.',
    success: 'Respuesta aceptada',
  },
  edit: {
    title: 'Editando tu respuesta',
    placeholder: 'Edita tu respuesta',
    cancel: 'Cancelar la edición',
    discardTitle: '¿Descartar esta edición?',
    discardDescription: 'Tu respuesta se queda como estaba.',
  },
  delete: {
    title: '¿Eliminar esta respuesta?',
    description: 'Perderás la reputación que te dio. No se puede deshacer.',
    success: 'Respuesta eliminada',
  },
};
