export const auth = {
  signIn: {
    appName: 'Goodturn',
    tagline: 'Be known for being useful.',
    or: 'or',
    expired: {
      title: 'Your session has ended',
      description: 'Sign in again to carry on. Your drafts and unsent messages are still here.',
    },
  },
  email: {
    label: 'E-mail',
    placeholder: 'you@example.com',
    submit: 'Send me a code',
    invalid: 'Enter an address like you@example.com.',
    unchanged: "That's already your address.",
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'Enter the six digits we sent to',
    label: 'Six-digit code',
    hint: "It works for 10 minutes. If it hasn't arrived, look in your spam folder.",
    incomplete: 'Enter all six digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'New code sent',
  },
  rateLimit: {
    minutes_one: 'Too many attempts. Try again in {{count}} minute.',
    minutes_other: 'Too many attempts. Try again in {{count}} minutes.',
    hours: 'Too many attempts. Try again in {{count}} hours.',
  },
  passkey: {
    signIn: 'Use a passkey',
    signInFailed: "We couldn't use a passkey on this device. Sign in with a code instead.",
    add: 'Add a passkey',
    added: 'Passkey added',
    addFailed:
      "We couldn't add a passkey. This device may already have one, or need a screen lock.",
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
  },
};
