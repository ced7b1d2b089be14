import type { tier as english } from '../en/tier';

export const tier: typeof english = {
  memberCount_one: '{{count, number}} miembro',
  memberCount_other: '{{count, number}} miembros',
  offer: {
    title: 'Membresía',
    introduction:
      'Cada nivel abre sus aportaciones exclusivas y las de los niveles más baratos. Cancela cuando quieras.',
    current: 'Tu membresía',
    included: 'Incluido en tu membresía.',
    unavailable: 'Ahora no puedes unirte a este nivel.',
    opensItem: 'Abre la aportación que estabas leyendo.',
    excludesItem: 'No abre la aportación que estabas leyendo.',
    requiredTierArchived: {
      title: 'El nivel de esa aportación está cerrado',
      description: 'Solo la abre un nivel que cueste lo mismo o más.',
    },
    offline: {
      title: 'Para unirte necesitas conexión',
      description: 'Podrás elegir un nivel cuando la recuperes.',
    },
    emptyTitle: 'No hay membresías',
    emptyDescription: 'Esta persona no tiene ahora niveles a los que puedas unirte.',
  },
  join: {
    action_one: 'Unirme por {{count, number}} Moneda',
    action_other: 'Unirme por {{count, number}} Monedas',
    confirmTitle: '¿Unirte a {{tier}}?',
    confirmDescription: 'Pagas {{price}} ahora y después cada 30 días, hasta que canceles.',
    success: 'Ya eres miembro de {{tier}}',
  },
  upgrade: {
    action_one: 'Subir por {{count, number}} Moneda',
    action_other: 'Subir por {{count, number}} Monedas',
    confirmTitle: '¿Subir a {{tier}}?',
    confirmDescription:
      'Ahora pagas la diferencia: {{price}}. Desde el {{date}} se renueva por {{monthlyPrice}} cada 30 días, hasta que canceles.',
  },
  renewal: {
    status: {
      renewing: 'Se renueva el {{date}}.',
      cancelled: 'Cancelada. Conservas el acceso hasta el {{date}}.',
      discontinued: 'Ya no se ofrece. Conservas el acceso hasta el {{date}}.',
      lapsed: 'Esta membresía ha terminado.',
    },
    cancel: 'No renovar',
    resume: 'Reanudar',
    cancelTitle: '¿Dejar de renovar {{tier}}?',
    cancelDescription: 'Conservas el acceso hasta el {{date}} y no se te volverá a cobrar.',
    keep: 'Mantener la membresía',
  },
  list: {
    title: 'Niveles de membresía',
    introduction:
      'Los miembros pagan cada 30 días. Cada nivel abre también las aportaciones de tus niveles más baratos.',
    emptyTitle: 'Aún no tienes niveles',
    emptyDescription: 'Ofrece ventajas y aportaciones exclusivas por unas Monedas al mes.',
    archived: 'Archivados',
    notEligible: {
      title: 'Tus niveles están en pausa',
      description: 'Solo los creadores aprobados pueden ofrecer, crear o editar niveles.',
    },
    limitReached: {
      title: 'Puedes tener {{limit}} niveles activos',
      description: 'Archiva uno para añadir otro.',
    },
  },
  archive: {
    action: 'Archivar',
    confirmTitle: '¿Archivar {{tier}}?',
    confirmDescription:
      'Nadie podrá unirse ni renovarlo. Los miembros conservan el tiempo que pagaron. No se puede deshacer.',
    confirm: 'Archivar el nivel',
    success: 'Nivel archivado',
  },
  form: {
    createTitle: 'Nuevo nivel',
    editTitle: 'Editar nivel',
    name: 'Nombre',
    namePlaceholder: 'Por ejemplo, Mecenas',
    price: 'Monedas al mes',
    perks: 'Ventajas',
    perksPlaceholder: '¿Qué reciben los miembros?',
    perksHint: 'La gente lo lee antes de unirse.',
    create: 'Crear nivel',
    created: 'Nivel creado',
    updated: 'Nivel guardado',
    archived: 'Un nivel archivado no se puede editar.',
  },
};
