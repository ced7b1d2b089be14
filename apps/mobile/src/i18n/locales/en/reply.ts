export const reply = {
  answers: {
    title_one: '{{count, number}} answer',
    title_other: '{{count, number}} answers',
    emptyTitle: 'No answers yet',
    emptyDescription: 'Know something about this? An accepted answer earns 15 points.',
    ownEmptyDescription: "You'll hear in Activity when someone answers.",
  },
  replies: {
    title: 'Replies',
    emptyTitle: 'No replies yet',
    emptyDescription: 'Add what you know, or ask a follow-up.',
    ownEmptyDescription: "You'll hear in Activity when someone replies.",
  },
  entries: 'Entries',
  tagPoints: '{{points, number}} in {{tag}}',
  menuTitle: 'Reply',
  accepted: 'Accepted',
  composer: {
    answer: 'Write an answer',
    reply: 'Write a reply',
    publicReply: 'Write a public reply',
    entry: 'Write your entry',
    entryToggle: 'Send as my entry',
  },
  accept: {
    action: 'Accept',
    changeAction: 'Accept instead',
    label: '{{action}}: answer by {{name}}',
    changeTitle: 'Accept this answer instead?',
    changeDescription: 'The answer you accepted before loses its mark and its points.',
    success: 'Answer accepted',
  },
  edit: {
    title: 'Editing your reply',
    placeholder: 'Edit your reply',
    cancel: 'Cancel editing',
  },
  delete: {
    title: 'Delete this reply?',
    description: "The reputation it earned you goes with it. You can't undo this.",
    success: 'Reply deleted',
  },
  profile: {
    ownEmpty: 'Answering questions is the quickest way to build your reputation.',
    otherEmpty: 'Their answers and replies will show up here.',
    findQuestion: 'Find a question',
  },
};
