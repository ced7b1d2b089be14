export const people = {
  follow: 'Follow',
  following: 'Following',
  followName: 'Follow {{name}}',
  followingName: 'Following {{name}}',
  sharedTags: 'You both chose {{tags}}',
  tagPoints_one: '{{count, number}} point in this tag',
  tagPoints_other: '{{count, number}} points in this tag',
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    description:
      "You won't see each other's contributions or be able to message each other, and any follows between you end. We won't tell them.",
    confirm: 'Block',
    success: 'You blocked {{name}}',
  },
  unblock: {
    action: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    description: 'They will be able to see your profile, follow you and message you again.',
    confirm: 'Unblock',
    success: 'You unblocked {{name}}',
  },
  blocked: {
    title: 'Blocked people',
    description: "These people can't see what you share or message you, and you don't see them.",
    empty: {
      title: "You haven't blocked anyone",
      description: 'You can block someone from the menu on their profile.',
    },
  },
};
