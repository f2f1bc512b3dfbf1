export default {
  title: 'Menu',
  rows: {
    producers: { title: 'Producers', detail: 'Find, add and edit' },
    export: { title: 'Export', detail: 'XLSX, CSV, XML or JSON' },
    admin: { title: 'Admin settings', detail: 'Company, products and users' },
  },
  account: 'Your account',
  language: 'Language',
  languageHint:
    'This sets the language of this phone. Receipts and emails use the company’s language.',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  changePasswordHint: 'You stay signed in here, and are signed out on every other phone.',
  passwordChanged: 'Password changed',
  signOut: 'Sign out',
  signOutSheet: {
    title: 'Sign out?',
    message: 'You will need your password and a connection to sign in again.',
    offline: 'There is no signal. Nobody can sign in or weigh on this phone until it returns.',
    unsentWork: {
      one: '1 record has not been sent yet. It stays on this phone until an operator or admin signs in.',
      other:
        '%{count} records have not been sent yet. They stay on this phone until an operator or admin signs in.',
    },
    drafts: {
      one: '1 open draft stays on this phone.',
      other: '%{count} open drafts stay on this phone.',
    },
    confirm: 'Yes, sign out',
  },
  version: 'Kantari %{version}',
};
