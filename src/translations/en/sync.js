export default {
  synced: 'Synced',
  syncing: 'Syncing…',
  offline: 'Offline',
  notSynced: 'Not synced',
  pendingCount: '%{count} to send',

  nothingToSend: 'Nothing to send',
  receiptsToSend: { one: '%{count} receipt to send', other: '%{count} receipts to send' },
  recordsToSend: { one: '%{count} record to send', other: '%{count} records to send' },
  states: {
    synced: { title: 'Up to date', message: 'The server has everything from this phone.' },
    pending: {
      title: 'Saved on this phone',
      message: 'Nothing is removed from this list until the server has it.',
    },
    offline: {
      title: 'No signal',
      message: 'Everything is saved on this phone and goes out when the signal returns.',
    },
    operatorNeeded: {
      title: 'An operator must sign in',
      message: 'These go out when an operator or admin signs in on this phone.',
    },
  },
  failedTitle: 'The last sync failed',
  nextAttempt: 'Next attempt at %{time}.',
  lastSynced: 'Last synced %{dateTime}',
  tryNow: 'Try now',
  waiting: 'Waiting',
  blocked: 'Stopped',
  waitingForProducer: 'It goes out after the producer’s details.',
  sendWithoutPhoto: 'Send without photo',
  moreRecords: 'and %{count} more',
  items: {
    receipt: 'Receipt',
    photo: { one: '%{count} photo', other: '%{count} photos' },
    lostPhoto: { one: '%{count} lost photo', other: '%{count} lost photos' },
    correction: { one: 'Correction', other: '%{count} corrections' },
    email: 'Email',
    review: 'Marked as reviewed',
    share: 'Marked as shared',
    producer_create: 'New producer',
    producer_update: 'Producer’s details',
    producer_delete: 'Deleted producer',
  },

  firstSync: {
    title: 'Setting up this phone',
    message:
      'Kantari is downloading your company’s producers, products and receipts. After that it works without a signal.',
    connecting: 'Connecting…',
    progress: '%{downloaded} of %{total} receipts',
    offlineTitle: 'No signal',
    offlineMessage:
      'This phone needs a connection once, to download your company’s data. It continues when the signal returns.',
    errorTitle: 'The download stopped',
    signOut: 'Sign out',
  },
};
