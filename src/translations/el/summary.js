export default {
  attention: 'Για έλεγχο',
  today: 'Σήμερα',
  season: 'Σεζόν',

  inProgress: 'Σε εξέλιξη',
  noBinsYet: 'Χωρίς\u00A0ζυγίσεις',
  toCheck: 'Εκκρεμότητες',
  nothingToCheck: 'Καμία εκκρεμότητα',
  allClearMessage: 'Καμία παραλαβή δεν χρειάζεται έλεγχο και τίποτα δεν περιμένει αποστολή.',
  onlyOutboxTitle: {
    one: '%{count} αλλαγή δεν έχει σταλεί',
    other: '%{count} αλλαγές δεν έχουν σταλεί',
  },
  onlyOutboxMessage: 'Καμία παραλαβή δεν χρειάζεται έλεγχο. Οι αλλαγές αποθηκεύτηκαν στο τηλέφωνο.',
  showOutbox: 'Δείτε τι περιμένει',
  revocationTitle: 'Αποσυνδέθηκε: %{userName}',
  revocationMessage: {
    one: 'Στο τηλέφωνο %{deviceName} (%{devicePrefix}) έμεινε %{count} εγγραφή. Θα σταλεί μόλις συνδεθεί εκεί χειριστής ή διαχειριστής.',
    other:
      'Στο τηλέφωνο %{deviceName} (%{devicePrefix}) έμειναν %{count} εγγραφές. Θα σταλούν μόλις συνδεθεί εκεί χειριστής ή διαχειριστής.',
  },

  seasonStart: 'Από %{date}',
  kgNet: 'kg καθαρά',
  receipts: { one: 'Παραλαβή', other: 'Παραλαβές' },
  producers: { one: 'Παραγωγός', other: 'Παραγωγοί' },
  byHour: 'Καθαρό βάρος ανά ώρα',
  byWeek: 'Καθαρό βάρος ανά εβδομάδα',
  outsideChart: 'Το σύνολο περιλαμβάνει %{weight} με ημερομηνία εκτός αυτών των εβδομάδων.',
  byProduct: 'Ανά προϊόν',
  latestReceipts: 'Τελευταίες παραλαβές',
  showInHistory: 'Όλες στο Ιστορικό',
  emptyToday: 'Καμία παραλαβή ακόμη σήμερα. Όσες εκδοθούν θα φανούν εδώ.',
  emptySeason: 'Καμία παραλαβή ακόμη αυτή τη σεζόν. Τα σύνολα ξεκινούν με την πρώτη.',
};
