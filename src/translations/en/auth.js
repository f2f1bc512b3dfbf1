export default {
  tagline: 'Every kilo, with proof',
  signIn: 'Sign in',
  signInHint: 'Use the account your company gave you.',
  email: 'Email',
  password: 'Password',
  language: 'Language: %{languageName}',
  changeServer: 'Change server',
  serverMissing: 'First, tell Kantari where your company’s server is.',
  setServer: 'Set server address',
  unsentWork: {
    one: '1 unsent record is safe on this phone. It is sent when an operator or admin signs in.',
    other:
      '%{count} unsent records are safe on this phone. They are sent when an operator or admin signs in.',
  },
  unsentWorkOfOtherServer: {
    one: '1 unsent record is safe on this phone. To send it, sign in on the previous server.',
    other:
      '%{count} unsent records are safe on this phone. To send them, sign in on the previous server.',
  },
  newPassword: 'New password',
  newPasswordHint: 'At least %{count} characters',
  choosePassword: {
    title: 'Choose a password',
    message: 'Your code was accepted. It works only once, so choose your own password now.',
    submit: 'Save and sign in',
  },
  server: {
    title: 'Server',
    message: 'Your company keeps its receipts on its own server. Your admin has the address.',
    address: 'Server address',
    addressHint: 'For example, receipts.example.gr',
    saved: 'Server address saved',
    unsentWork: {
      one: '1 unsent record belongs to %{serverUrl}. It stays on this phone and is sent only when you sign in there again.',
      other:
        '%{count} unsent records belong to %{serverUrl}. They stay on this phone and are sent only when you sign in there again.',
    },
  },
};
