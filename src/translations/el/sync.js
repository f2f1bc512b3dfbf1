export default {
  synced: 'Ενημερωμένο',
  syncing: 'Συγχρονισμός…',
  offline: 'Εκτός σύνδεσης',
  notSynced: 'Μη ενημερωμένο',
  pendingCount: '%{count} για αποστολή',

  nothingToSend: 'Τίποτα για αποστολή',
  receiptsToSend: {
    one: '%{count} παραλαβή για αποστολή',
    other: '%{count} παραλαβές για αποστολή',
  },
  recordsToSend: { one: '%{count} εγγραφή για αποστολή', other: '%{count} εγγραφές για αποστολή' },
  states: {
    synced: {
      title: 'Όλα στάλθηκαν',
      message: 'Ο διακομιστής έχει ό,τι καταχωρίστηκε σε αυτό το τηλέφωνο.',
    },
    pending: {
      title: 'Αποθηκευμένα στο τηλέφωνο',
      message: 'Τίποτα δεν φεύγει από τη λίστα πριν το λάβει ο διακομιστής.',
    },
    offline: {
      title: 'Χωρίς σήμα',
      message: 'Όλα είναι αποθηκευμένα στο τηλέφωνο και θα σταλούν μόλις επανέλθει το σήμα.',
    },
    operatorNeeded: {
      title: 'Πρέπει να συνδεθεί χειριστής',
      message: 'Θα σταλούν μόλις συνδεθεί χειριστής ή διαχειριστής σε αυτό το τηλέφωνο.',
    },
  },
  failedTitle: 'Ο συγχρονισμός απέτυχε',
  nextAttempt: 'Επόμενη προσπάθεια στις %{time}.',
  lastSynced: 'Συγχρονίστηκε στις %{dateTime}',
  tryNow: 'Συγχρονισμός τώρα',
  waiting: 'Αναμονή',
  blocked: 'Σταμάτησε',
  waitingForProducer: 'Θα σταλεί μετά τα στοιχεία του παραγωγού.',
  sendWithoutPhoto: 'Αποστολή χωρίς φωτογραφία',
  moreRecords: 'και %{count} ακόμη',
  items: {
    receipt: 'Παραλαβή',
    photo: { one: '%{count} φωτογραφία', other: '%{count} φωτογραφίες' },
    lostPhoto: { one: '%{count} χαμένη φωτογραφία', other: '%{count} χαμένες φωτογραφίες' },
    correction: { one: 'Διόρθωση', other: '%{count} διορθώσεις' },
    email: 'Email',
    review: 'Σήμανση ελέγχου',
    share: 'Σήμανση κοινοποίησης',
    producer_create: 'Νέος παραγωγός',
    producer_update: 'Στοιχεία παραγωγού',
    producer_delete: 'Διαγραφή παραγωγού',
  },

  firstSync: {
    title: 'Προετοιμασία τηλεφώνου',
    message:
      'Το Kantari κατεβάζει τους παραγωγούς, τα προϊόντα και τις παραλαβές της εταιρείας σας. Μετά λειτουργεί και χωρίς σήμα.',
    connecting: 'Σύνδεση…',
    progress: '%{downloaded} από %{total} παραλαβές',
    offlineTitle: 'Χωρίς σήμα',
    offlineMessage:
      'Χρειάζεται σύνδεση μία φορά, για να κατέβουν τα δεδομένα της εταιρείας σας. Η λήψη θα συνεχιστεί μόλις επανέλθει το σήμα.',
    errorTitle: 'Η λήψη σταμάτησε',
    signOut: 'Αποσύνδεση',
  },
};
