export default {
  signIn: 'Sign in',
  expired: 'Your sign-in has ended. Sign in again to carry on.',
  email: {
    title: 'Buy and sell with riders near you',
    text: 'Sign in to post gear, write to sellers and follow schools. New here? The same step makes your account.',
    label: 'E-mail',
    hint: 'We send you a code, so there is no password. Nobody sees your address.',
    send: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    text: 'Enter the six digits we sent to {{email}}.',
    label: 'Six-digit code',
    localHint: 'This server runs in local mode, so the code 000000 works.',
    confirm: 'Confirm code',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    changeEmail: 'Use another e-mail',
  },
  firstRun: {
    title: 'Welcome',
    text: 'Tell others who they are dealing with. You can change all of this later.',
    done: 'Continue',
    signOut: 'Not you? Sign out',
  },
  kind: 'Account type',
  nameHint: 'Shown on your listings and messages.',
  rider: {
    name: 'Display name',
    spot: 'Home spot',
    choose: 'Choose your home spot',
    spotHint:
      'Optional. Your listings start here. Its exact position is never shown.',
  },
  business: {
    name: 'Business name',
    spot: 'Base',
    choose: 'Choose your base',
    spotHint: 'Where riders find you. It is public and shown on the map.',
    spotMissing: 'A school or shop needs a base.',
  },
  publicBase: {
    title: 'Show your base to everyone?',
    text: 'Schools and shops are listed by their base. Anyone will see your position in {{place}} on the map.',
    confirm: 'Make it public',
  },
};
