export const create = {
  audience: {
    label: 'Audience',
    sheetTitle: 'Who is this for?',
    public: { title: 'Everyone', subtitle: 'Anyone on Goodturn or with the link' },
    followers: { title: 'Followers', subtitle: 'Only people who follow you' },
    community: {
      public: 'Its members and the wider network',
      private: 'Only members of this private community',
    },
    communities: 'Your communities',
    noCommunities: 'Join a community and you can share with it from here.',
    loadFailed: "Couldn't load your communities.",
    showMore: 'Show more communities',
    readOnly: "The audience can't change after publishing.",
  },
  date: {
    placeholder: 'Choose a date and time',
    clear: 'Clear: {{label}}',
  },
};
