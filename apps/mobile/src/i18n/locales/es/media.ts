import type { media as english } from '../en/media';

export const media: typeof english = {
  photo: 'Foto',
  photoPosition: 'Foto {{position}} de {{total}}',
  video: 'Vídeo',
  picker: {
    addPhotos_one: 'Añadir una foto',
    addPhotos_other: 'Añadir fotos',
    addPhotosOrVideo: 'Añadir fotos o un vídeo',
    library: 'Elegir de la galería',
    photoCamera: 'Hacer una foto',
    videoCamera: 'Grabar un vídeo',
    failed: 'No se pudo abrir. Inténtalo de nuevo.',
  },
  permission: {
    camera: {
      title: 'Sin acceso a la cámara',
      description:
        'Para hacer fotos y vídeos aquí, permite que Goodturn use la cámara en Ajustes. Puedes seguir escribiendo sin ella.',
    },
    library: {
      title: 'Sin acceso a tus fotos',
      description:
        'Para elegir de tu galería, permite que Goodturn use tus fotos en Ajustes. Puedes seguir escribiendo sin ellas.',
    },
    openSettings: 'Abrir Ajustes',
    notNow: 'Ahora no',
  },
  rejection: {
    videoTooLong: 'Los vídeos pueden durar hasta 3 minutos. Recórtalo e inténtalo de nuevo.',
    videoTooLarge: 'Los vídeos pueden ocupar hasta 500 MB. Recórtalo e inténtalo de nuevo.',
    videoNotAlone: 'Puedes añadir fotos o un solo vídeo, así que no se añadió todo.',
    tooMany: 'No había sitio para todas esas fotos.',
    unreadable: 'No se pudo añadir un archivo. Puede que esté dañado o que no te quede espacio.',
  },
  field: {
    photoLimit: 'Hasta {{maxCount}} fotos',
    photoOrVideoLimit: 'Hasta {{maxCount}} fotos o un vídeo de 3 minutos',
    editHint: 'Toca una foto para describirla o cambiar su orden.',
    add: 'Añadir: {{name}}',
    change: 'Cambiar: {{name}}',
    edit: 'Editar: {{name}}',
    remove: 'Quitar: {{name}}',
    retry: 'Reintentar: {{name}}',
    moveEarlier: 'Adelantar',
    moveLater: 'Atrasar',
  },
  altText: {
    badge: 'ALT',
    label: 'Texto alternativo',
    hint: 'Cuenta lo que muestra, para quien no pueda verlo.',
    tooLong: 'Solo se guardarán los primeros {{limit}} caracteres.',
  },
  upload: {
    uploading: 'Subiendo',
    failed: 'Error',
    failedItem: '{{name}}: no se pudo subir',
  },
  viewer: {
    position: '{{position}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    failure: {
      image: 'No se pudo cargar esta foto',
      video: 'No se pudo reproducir este vídeo',
      description: 'Comprueba tu conexión e inténtalo de nuevo.',
    },
  },
};
