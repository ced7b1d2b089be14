import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  signIn: {
    appName: 'Goodturn',
    tagline: 'Que te conozcan por ser útil.',
    or: 'o',
    expired: {
      title: 'Tu sesión ha terminado',
      description:
        'Vuelve a entrar para continuar. Tus borradores y mensajes sin enviar siguen aquí.',
    },
  },
  email: {
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    submit: 'Enviarme un código',
    invalid: 'Escribe una dirección como nombre@example.com.',
    unchanged: 'Esa ya es tu dirección.',
  },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Escribe los seis dígitos que enviamos a',
    label: 'Código de seis dígitos',
    hint: 'Es válido durante 10 minutos. Si no ha llegado, mira en la carpeta de spam.',
    incomplete: 'Escribe los seis dígitos.',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{time}}',
    resent: 'Código nuevo enviado',
  },
  rateLimit: {
    minutes_one: 'Demasiados intentos. Prueba de nuevo en {{count}} minuto.',
    minutes_other: 'Demasiados intentos. Prueba de nuevo en {{count}} minutos.',
    hours: 'Demasiados intentos. Prueba de nuevo en {{count}} horas.',
  },
  passkey: {
    signIn: 'Usar una llave de acceso',
    signInFailed: 'No pudimos usar una llave de acceso en este dispositivo. Entra con un código.',
    add: 'Añadir una llave de acceso',
    added: 'Llave de acceso añadida',
    addFailed:
      'No pudimos añadir la llave. Puede que este dispositivo ya tenga una o necesite un bloqueo de pantalla.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
  },
};
