export default {
  attention: 'Attention',
  today: 'Today',
  season: 'Season',

  inProgress: 'In progress',
  noBinsYet: 'No bins yet',
  toCheck: 'To check',
  nothingToCheck: 'Nothing to check',
  allClearMessage: 'No receipt needs a look, and nothing is waiting to be sent.',
  onlyOutboxTitle: {
    one: '%{count} change is not sent yet',
    other: '%{count} changes are not sent yet',
  },
  onlyOutboxMessage: 'No receipt needs a look. Your changes are saved on this phone.',
  showOutbox: 'See what is waiting',
  revocationTitle: '%{userName} was signed out',
  revocationMessage: {
    one: '%{count} unsent record remains on the phone %{deviceName} (%{devicePrefix}). It goes out when an operator or admin signs in there.',
    other:
      '%{count} unsent records remain on the phone %{deviceName} (%{devicePrefix}). They go out when an operator or admin signs in there.',
  },

  seasonStart: 'From %{date}',
  kgNet: 'kg net',
  receipts: { one: 'Receipt', other: 'Receipts' },
  producers: { one: 'Producer', other: 'Producers' },
  byHour: 'Net weight by hour',
  byWeek: 'Net weight by week',
  outsideChart: 'The total includes %{weight} dated outside these weeks.',
  byProduct: 'By product',
  latestReceipts: 'Latest receipts',
  showInHistory: 'See all in History',
  emptyToday: 'No receipts yet today. Each one appears here as soon as it is issued.',
  emptySeason: 'No receipts yet this season. The totals start with the first one.',
};
