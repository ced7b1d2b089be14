import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  guidelines: {
    title: 'Normas de la comunidad',
    summary:
      'La gente llega a Goodturn con un problema entre manos. Estas normas se aplican a todo lo que compartes aquí, incluidos los mensajes y los Directos.',
    sections: {
      usefulness: {
        title: 'Comparte lo que sabes',
        body: 'Cuenta qué probaste y qué pasó. Deja claro lo que no sabes con certeza, reconoce el trabajo ajeno y avisa si ganas algo con lo que recomiendas. No publiques spam, estafas ni afirmaciones que sabes que son falsas.',
      },
      respect: {
        title: 'Trata bien a la gente',
        body: 'Todo el mundo ha sido principiante. Discute la idea, no a la persona. No se permiten el acoso, las amenazas ni el odio, ni hacerse pasar por otra persona o compartir sus datos privados.',
      },
      safety: {
        title: 'Cuida la seguridad de los demás',
        body: 'Alguien puede seguir tu consejo. Señala los riesgos y avisa cuando haga falta un profesional. No publiques nada ilegal, sexualmente explícito o de violencia gráfica, ni nada que anime a hacerse daño o a hacérselo a otros.',
      },
      reputation: {
        title: 'Gánate tu reputación',
        body: 'Marca algo como útil porque te ha servido. No intercambies marcas, no uses cuentas adicionales y no amañes respuestas ni colaboraciones. Antes de aprobar a un creador, nuestro equipo mira de dónde vienen sus puntos.',
      },
      selling: {
        title: 'Vende con honestidad',
        body: 'Si cobras Monedas, escribe una vista previa que describa con sinceridad el contenido y cumple las ventajas que prometes a tus miembros. Si el equipo retira una aportación de pago, quienes la desbloquearon en los últimos 14 días recuperan sus Monedas.',
      },
      communities: {
        title: 'Respeta las reglas de cada comunidad',
        body: 'Las comunidades pueden añadir sus propias reglas. Sus propietarios y moderadores pueden retirar publicaciones y expulsar a miembros, pero no pueden quitarte reputación.',
      },
      enforcement: {
        title: 'Cuando algo va mal',
        body: 'Denúncialo desde su menú. La persona denunciada nunca sabrá quién eres. También puedes bloquear a quien quieras, cuando quieras.\n\nSolo el equipo de Goodturn confirma las denuncias. Cuando lo hace, se retira el contenido, su autor pierde 30 puntos de reputación y recibe el motivo, y, si es creador, se suspenden sus ventas. Si el equipo revoca la decisión, los puntos se devuelven.',
      },
    },
  },
  privacy: {
    title: 'Privacidad',
    summary:
      'Goodturn guarda lo que necesita para funcionar. La app no tiene publicidad ni rastreadores de terceros, y nunca te pide tus contactos ni tu ubicación.',
    sections: {
      storage: {
        title: 'Qué guardamos',
        body: 'Tu correo y tu perfil; lo que publicas y envías; a quién sigues y bloqueas; las comunidades a las que te unes; tus marcas, votos, guardados y denuncias; y tu historial de reputación, Monedas y Ganancias. Los pagos los gestiona tu tienda de apps, así que nunca vemos tu tarjeta.\n\nPara iniciar sesión guardamos el nombre de cada dispositivo y cuándo se usó por última vez, y la parte pública de cada llave de acceso. Para evitar abusos, guardamos cerca de una hora la dirección IP que pidió un código, y cerca de un día el registro de códigos incorrectos.',
      },
      visibility: {
        title: 'Quién puede verlo',
        body: 'Los demás miembros pueden ver tu perfil, tu reputación, a quién sigues y quién te sigue. Cada aportación se muestra al público que elegiste. Cualquiera que tenga el enlace puede ver tu perfil y tus aportaciones públicas, incluso sin la app.\n\nLos demás miembros no pueden ver tu correo, tus guardados ni tu saldo de Monedas. Un creador puede ver que desbloqueaste su trabajo o que te hiciste miembro, y los regalos se muestran en la sala. El equipo ve tu correo cuando solicitas un pago.',
      },
      messages: {
        title: 'Conversaciones y denuncias',
        body: 'Los mensajes se muestran a quienes están en la conversación. Se guardan en nuestros servidores y no están cifrados de extremo a extremo. Un Directo conserva su transcripción al terminar.\n\nCuando se denuncia algo, incluido un mensaje, el equipo ve una copia. Los moderadores de una comunidad también ven las denuncias sobre sus publicaciones.',
      },
      usage: {
        title: 'Cómo lo usamos',
        body: 'Tus etiquetas, las personas que sigues y tus comunidades deciden lo que te sugerimos. Lo que gastas, nunca. Usamos tu correo para los códigos de acceso y los pagos, nunca para publicidad. La región de tu dispositivo sirve para comprobar si allí hay regalos disponibles.',
      },
      media: {
        title: 'Tus fotos y vídeos',
        body: 'La app usa la cámara, el micrófono y la galería solo cuando añades algo, y sube solo lo que eliges. Quitamos los datos de ubicación de las fotos y los vídeos antes de que nadie los vea.',
      },
      device: {
        title: 'Qué se queda en este dispositivo',
        body: 'Tus borradores, mensajes sin enviar y búsquedas recientes, y una copia de lo último que has leído para abrirlo sin conexión. Al cerrar sesión se borra todo. Si no usas un dispositivo durante 90 días, tendrás que volver a entrar.',
      },
      control: {
        title: 'Llevarte tus datos o marcharte',
        body: 'En Ajustes puedes exportar tus datos o eliminar tu cuenta. Al eliminarla se borran tu perfil, aportaciones, respuestas, mensajes, fotos, vídeos y llaves de acceso. Los registros de pagos y las denuncias que hiciste se conservan sin vínculo contigo. Los demás mantienen la reputación que ganaron.',
      },
    },
  },
};
