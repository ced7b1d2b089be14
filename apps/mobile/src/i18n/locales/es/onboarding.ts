import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: 'Paso {{step}} de {{total}}',
  signOutDescription:
    'Tu perfil aún no está guardado. Podrás terminarlo cuando vuelvas a entrar con {{email}}.',
  steps: {
    identity: {
      title: 'Preséntate',
      description: 'Así sabrá la gente quién le ha ayudado. Puedes cambiarlo más tarde.',
      submit: 'Continuar',
    },
    tags: {
      title: '¿Qué te interesa?',
      description:
        'Elige lo que sabes y lo que quieres aprender. Te buscaremos personas a las que seguir y preguntas que puedas responder.',
      submit: 'Terminar',
    },
  },
  avatar: 'Foto de perfil',
  displayName: 'Nombre',
  handle: {
    label: 'Nombre de usuario',
    hint: 'De 3 a 20 letras, números o guiones bajos.',
    invalid: 'Usa solo letras de la a a la z (sin ñ ni tildes), números y guiones bajos.',
    available: '@{{handle}} está disponible.',
  },
  tags: {
    label: 'Habilidades e intereses',
    required: 'Elige al menos una etiqueta o escribe la tuya.',
    suggestions: [
      'bricolaje',
      'cocina',
      'jardinería',
      'programación',
      'enseñanza',
      'diseño',
      'crianza',
      'pequeños negocios',
      'carpintería',
      'idiomas',
      'ciclismo',
      'cuidados',
      'escritura',
      'fotografía',
      'empleo',
      'música',
      'finanzas personales',
      'voluntariado',
    ],
  },
  passkey: {
    title: 'La próxima vez, sin código',
    skip: 'Ahora no',
    speed: {
      title: 'Entra con un toque',
      description: 'Una llave de acceso usa tu cara, tu huella o tu bloqueo de pantalla.',
    },
    privacy: {
      title: 'Nada que recordar ni que filtrar',
      description: 'Tu cara y tu huella nunca salen de tu dispositivo.',
    },
    recovery: {
      title: 'Los códigos siguen funcionando',
      description: 'Si pierdes este dispositivo, entra con tu correo.',
    },
  },
};
