export const settings = {
  title: 'Settings',
  version: 'Goodturn version {{version}}',
  sections: {
    signIn: 'Signing in',
    preferences: 'Preferences',
    data: 'Safety and data',
    about: 'About',
  },
  profile: {
    title: 'Edit profile',
    bio: 'Bio',
    bioPlaceholder: 'What can people ask you about?',
    saved: 'Profile saved',
  },
  email: {
    title: 'Change e-mail',
    current: 'You sign in with this address until you confirm a new one.',
    label: 'New e-mail',
    hint: "We'll send a code there to check that it's yours.",
    changed: 'E-mail changed',
  },
  passkeys: {
    title: 'Passkeys',
    subtitle: 'Sign in without a code',
    description: 'A passkey signs you in with your face, fingerprint or screen lock.',
    empty: 'No passkeys yet',
    added: 'Added {{date}}',
    lastUsed: 'Used {{date}}',
    remove: {
      action: 'Remove passkey {{name}}',
      title: 'Remove this passkey?',
      description: "It won't sign you in on any device. You can still sign in with a code.",
      success: 'Passkey removed',
    },
  },
  devices: {
    title: 'Devices',
    subtitle: "Where you're signed in",
    description:
      "You're signed in on these devices. Sign out of any you don't recognize or no longer use.",
    unnamed: 'Unnamed device',
    current: 'This device',
    signedIn: 'Signed in {{date}}',
    lastActive: 'Last active {{date}}',
    revoke: {
      action: 'Sign out of {{name}}',
      title: 'Sign out of {{name}}?',
      description: 'It loses access straight away, and needs a code or a passkey to sign in again.',
      success: 'Device signed out',
    },
  },
  notifications: {
    title: 'Notifications',
    subtitle: 'Badges and Live reminders',
    description:
      'Choose what gets your attention. Anything you turn off still appears in Activity, quietly.',
    badges: 'Show a badge for',
    alerts: 'Send a notification for',
    permission: {
      title: 'Notifications are off on this device',
      description: 'Until you allow them, Live reminders appear only in Activity.',
      undetermined: 'Allow notifications',
      denied: 'Open Settings',
    },
    kinds: {
      reply: { title: 'Replies', subtitle: 'Someone replies to your contribution' },
      mention: { title: 'Mentions', subtitle: 'Someone mentions your handle' },
      helpful_mark: { title: 'Helpful marks', subtitle: 'Someone finds your work helpful' },
      follow: { title: 'New followers', subtitle: 'Someone follows you' },
      live_reminder: {
        title: 'Live reminders',
        subtitle: '10 minutes before someone you follow goes Live',
      },
    },
  },
  appearance: { title: 'Appearance', dark: 'Dark', light: 'Light', system: 'System' },
  language: { title: 'Language', system: 'System', en: 'English', es: 'Español' },
  export: { title: 'Export my data', subtitle: 'Save a copy as a JSON file' },
  cache: {
    title: 'Clear cache',
    subtitle: 'Free up space on this device',
    confirmTitle: 'Clear the cache?',
    confirmDescription:
      "Posts, conversations and photos won't open offline until they have loaded again. Your drafts and unsent messages stay.",
    cleared: 'Cache cleared',
  },
  signOut: {
    drafts_one: 'Your draft will be deleted.',
    drafts_other: 'Your {{count, number}} drafts will be deleted.',
    unsentMessages: "Messages you haven't sent will be lost.",
    online: 'You can sign in again at any time.',
    offline:
      "You're offline, so you'll need a connection to sign in again. This device will stay listed under Devices until you remove it there.",
  },
  deletion: {
    title: 'Delete account',
    headline: "This can't be undone",
    description: "Your account is deleted straight away, and we can't bring it back.",
    forfeit: { title: 'You will lose', coins: 'Wallet balance', earnings: 'Unpaid Earnings' },
    consequences: 'What happens',
    content: {
      title: 'Your profile and content are deleted',
      description:
        'That includes your reputation, contributions, replies, messages, photos and videos.',
    },
    communities: {
      title_one: 'Your community gets a new owner',
      title_other: 'Your {{count, number}} communities get new owners',
      description:
        'The longest-serving moderator or member takes over. An empty community is deleted.',
    },
    ledger: {
      title: 'Payment records stay',
      description: 'They are no longer linked to you.',
    },
    preparation: 'Before you go',
    payout: {
      title: 'A payout is in progress',
      description: 'You can delete your account once it has finished.',
      action: 'See payouts',
    },
    action: 'Delete my account',
    confirm: {
      title: 'Delete @{{handle}} for good?',
      description: 'Your profile, content, Coins and unpaid Earnings will be gone.',
      action: 'Delete for good',
      cancel: 'Keep my account',
    },
    success: 'Your account has been deleted',
  },
};
