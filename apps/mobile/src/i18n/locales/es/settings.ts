import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  version: 'Goodturn, versión {{version}}',
  sections: {
    signIn: 'Inicio de sesión',
    preferences: 'Preferencias',
    data: 'Seguridad y datos',
    about: 'Información',
  },
  profile: {
    title: 'Editar perfil',
    bio: 'Biografía',
    bioPlaceholder: '¿Sobre qué te pueden preguntar?',
    saved: 'Perfil guardado',
  },
  email: {
    title: 'Cambiar correo',
    current: 'Entrarás con esta dirección hasta que confirmes una nueva.',
    label: 'Nuevo correo',
    hint: 'Te enviaremos un código para comprobar que es tuyo.',
    changed: 'Correo cambiado',
  },
  passkeys: {
    title: 'Llaves de acceso',
    subtitle: 'Entra sin código',
    description: 'Con una llave de acceso entras con tu cara, tu huella o tu bloqueo de pantalla.',
    empty: 'Aún no tienes llaves de acceso',
    added: 'Añadida el {{date}}',
    lastUsed: 'Usada el {{date}}',
    remove: {
      action: 'Quitar la llave de acceso {{name}}',
      title: '¿Quitar esta llave de acceso?',
      description:
        'Dejará de funcionar en todos tus dispositivos. Podrás seguir entrando con un código.',
      success: 'Llave de acceso quitada',
    },
  },
  devices: {
    title: 'Dispositivos',
    subtitle: 'Dónde has iniciado sesión',
    description:
      'Tienes la sesión iniciada en estos dispositivos. Ciérrala en los que no reconozcas o ya no uses.',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    signedIn: 'Desde el {{date}}',
    lastActive: 'Activo el {{date}}',
    revoke: {
      action: 'Cerrar sesión en {{name}}',
      title: '¿Cerrar sesión en {{name}}?',
      description:
        'Perderá el acceso al instante y necesitará un código o una llave de acceso para volver a entrar.',
      success: 'Sesión cerrada en el dispositivo',
    },
  },
  notifications: {
    title: 'Notificaciones',
    subtitle: 'Indicadores y recordatorios de Directos',
    description:
      'Elige qué merece tu atención. Lo que desactives seguirá apareciendo en Actividad, sin avisarte.',
    badges: 'Mostrar un indicador para',
    alerts: 'Enviar una notificación para',
    permission: {
      title: 'Las notificaciones están desactivadas en este dispositivo',
      description:
        'Hasta que las permitas, los recordatorios de Directos solo aparecen en Actividad.',
      undetermined: 'Permitir notificaciones',
      denied: 'Abrir Ajustes',
    },
    kinds: {
      reply: { title: 'Respuestas', subtitle: 'Alguien responde a tu aportación' },
      mention: { title: 'Menciones', subtitle: 'Alguien menciona tu nombre de usuario' },
      helpful_mark: { title: 'Marcas de útil', subtitle: 'A alguien le resulta útil tu trabajo' },
      follow: { title: 'Nuevos seguidores', subtitle: 'Alguien empieza a seguirte' },
      live_reminder: {
        title: 'Recordatorios de Directos',
        subtitle: '10 minutos antes del Directo de alguien a quien sigues',
      },
    },
  },
  appearance: { title: 'Apariencia', dark: 'Oscura', light: 'Clara', system: 'Sistema' },
  language: { title: 'Idioma', system: 'Sistema', en: 'English', es: 'Español' },
  export: { title: 'Exportar mis datos', subtitle: 'Guarda una copia en un archivo JSON' },
  cache: {
    title: 'Borrar caché',
    subtitle: 'Libera espacio en este dispositivo',
    confirmTitle: '¿Borrar la caché?',
    confirmDescription:
      'Las publicaciones, conversaciones y fotos no se abrirán sin conexión hasta que vuelvan a cargarse. Tus borradores y mensajes sin enviar se conservan.',
    cleared: 'Caché borrada',
  },
  signOut: {
    drafts_one: 'Se eliminará tu borrador.',
    drafts_other: 'Se eliminarán tus {{count, number}} borradores.',
    unsentMessages: 'Se perderán los mensajes que no has enviado.',
    online: 'Puedes volver a entrar cuando quieras.',
    offline:
      'No tienes conexión y la necesitarás para volver a entrar. Este dispositivo seguirá en Dispositivos hasta que lo quites allí.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    headline: 'No se puede deshacer',
    description: 'Tu cuenta se elimina al instante y no podremos recuperarla.',
    forfeit: { title: 'Perderás', coins: 'Monedero', earnings: 'Ganancias sin cobrar' },
    consequences: 'Qué ocurre',
    content: {
      title: 'Se eliminan tu perfil y tu contenido',
      description: 'Incluye tu reputación, aportaciones, respuestas, mensajes, fotos y vídeos.',
    },
    communities: {
      title_one: 'Tu comunidad cambia de propietario',
      title_other: 'Tus {{count, number}} comunidades cambian de propietario',
      description:
        'Toma el relevo el moderador o miembro más antiguo. Una comunidad vacía se elimina.',
    },
    ledger: {
      title: 'Los registros de pagos se conservan',
      description: 'Dejan de estar vinculados a ti.',
    },
    preparation: 'Antes de irte',
    payout: {
      title: 'Hay un pago en curso',
      description: 'Podrás eliminar tu cuenta cuando haya terminado.',
      action: 'Ver pagos',
    },
    action: 'Eliminar mi cuenta',
    confirm: {
      title: '¿Eliminar @{{handle}} para siempre?',
      description: 'Perderás tu perfil, tu contenido, tus Monedas y tus Ganancias sin cobrar.',
      action: 'Eliminar para siempre',
      cancel: 'Conservar mi cuenta',
    },
    success: 'Tu cuenta se ha eliminado',
  },
};
