export default {
  title: 'Export',
  period: 'Period',
  periods: { today: 'Today', lastMonth: 'Last month', season: 'Season' },
  format: 'Format',
  formats: { xlsx: 'For Excel', csv: 'A row per bin', xml: 'For an ERP', json: 'For an ERP' },
  receipts: 'Receipts',
  voidReceipts: 'Void, at 0 kg',
  weighings: 'Weighings',
  netWeight: 'Net weight',
  lastSynced: 'Last synced',
  emptyRange: 'No receipt was issued in this period. Choose other dates.',
  nothingExported: 'There is nothing to export for these dates.',
  nothingOnPhone: 'Could not sync, and this phone has no receipts for these dates.',
  unsentReceipts: {
    one: '%{count} receipt or its correction has not reached the server. It is exported as this phone has it, and its number may change.',
    other:
      '%{count} receipts or their corrections have not reached the server. They are exported as this phone has them, and their numbers may change.',
  },
  submit: 'Export and share',
  syncing: 'Getting the latest receipts…',
  building: 'Building the file…',
  syncFailedTitle: 'Could not sync',
  syncFailedMessage:
    'This phone last synced on %{dateTime}. Receipts and corrections made on other phones since then will be missing from the file.',
  exportAnyway: 'Export anyway',
};
