export const onboarding = {
  progress: 'Step {{step}} of {{total}}',
  signOutDescription:
    "Your profile isn't saved yet. You can finish it the next time you sign in as {{email}}.",
  steps: {
    identity: {
      title: 'Introduce yourself',
      description: 'This is how people will know who helped them. You can change it later.',
      submit: 'Continue',
    },
    tags: {
      title: 'What are you into?',
      description:
        "Pick what you know and what you'd like to learn. We'll find you people to follow and questions you can answer.",
      submit: 'Finish',
    },
  },
  avatar: 'Profile photo',
  displayName: 'Name',
  handle: {
    label: 'Handle',
    hint: '3 to 20 letters, numbers or underscores.',
    invalid: 'Use only letters from a to z, numbers and underscores.',
    available: '@{{handle}} is available.',
  },
  tags: {
    label: 'Skills and interests',
    required: 'Choose at least one tag, or type your own.',
    suggestions: [
      'home repair',
      'cooking',
      'gardening',
      'programming',
      'teaching',
      'design',
      'parenting',
      'small business',
      'woodworking',
      'languages',
      'cycling',
      'caregiving',
      'writing',
      'photography',
      'careers',
      'music',
      'personal finance',
      'volunteering',
    ],
  },
  passkey: {
    title: 'Skip the code next time',
    skip: 'Not now',
    speed: {
      title: 'Sign in with one tap',
      description: 'A passkey uses your face, fingerprint or screen lock.',
    },
    privacy: {
      title: 'Nothing to remember or leak',
      description: 'Your face and fingerprint never leave your device.',
    },
    recovery: {
      title: 'Codes still work',
      description: 'If you lose this device, sign in by e-mail.',
    },
  },
};
