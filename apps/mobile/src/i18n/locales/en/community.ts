export const community = {
  create: 'Create community',
  requestToJoin: 'Request to join',
  sharedTags: 'Matches your tags: {{tags}}',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  category: {
    industry: 'Industry',
    interest: 'Interest',
    profession: 'Profession',
    cause: 'Cause',
    goal: 'Goal',
  },
  visibility: { public: 'Public', private: 'Private' },
  membership: {
    join: { label: 'Join', labelWithName: 'Join {{name}}' },
    request: { label: 'Request', labelWithName: 'Request to join {{name}}' },
    cancel: { label: 'Cancel request', labelWithName: 'Cancel request to join {{name}}' },
    leave: { label: 'Joined', labelWithName: 'Joined {{name}}' },
    manage: { label: 'Manage', labelWithName: 'Manage {{name}}' },
    sent: 'Request sent',
    cancelled: 'Request cancelled',
    pending: "Your request is with the moderators. You'll see their answer in Activity.",
  },
  leave: {
    action: 'Leave community',
    title: 'Leave {{name}}?',
    description: {
      public: 'Your posts stay in the community, and you can join again at any time.',
      private:
        "You'll lose access to its posts, including any you unlocked. To come back you'll need to ask again.",
    },
    confirm: 'Leave',
    success: 'You left {{name}}',
  },
  suggested: {
    emptyTitle: 'No suggestions right now',
    emptyDescription: "Know a topic that needs a home? Start the community you'd want to join.",
  },
};
