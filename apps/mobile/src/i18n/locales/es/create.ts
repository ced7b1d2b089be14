import type { create as english } from '../en/create';

export const create: typeof english = {
  audience: {
    label: 'Audiencia',
    sheetTitle: '¿Para quién es?',
    public: { title: 'Todo el mundo', subtitle: 'Cualquiera en Goodturn o con el enlace' },
    followers: { title: 'Seguidores', subtitle: 'Solo las personas que te siguen' },
    community: {
      public: 'Sus miembros y el resto de la red',
      private: 'Solo los miembros de esta comunidad privada',
    },
    communities: 'Tus comunidades',
    noCommunities: 'Únete a una comunidad y podrás compartir con ella desde aquí.',
    loadFailed: 'No se pudieron cargar tus comunidades.',
    showMore: 'Ver más comunidades',
    readOnly: 'La audiencia no se puede cambiar después de publicar.',
  },
  date: {
    placeholder: 'Elige fecha y hora',
    clear: 'Borrar: {{label}}',
  },
};
