/** Terms that must read the same in the app, on the PDF and in the exports, by language. */
export const LABELS = {
  en: {
    documentType: {
      purchase_special: 'Purchase, special VAT status',
      purchase_regular: 'Purchase, regular VAT status',
      purchase_regular_with_delivery: 'Purchase with movement note',
    },
    transporter: { producer: 'Producer', buyer: 'Buyer', third: 'Third party' },
    vatStatus: { special: 'Special', regular: 'Regular' },
    status: { issued: 'Issued', sent: 'Sent', send_failed: 'Email failed', void: 'Void' },
  },
  el: {
    documentType: {
      purchase_special: 'Αγορά από αγρότη ειδικού καθεστώτος',
      purchase_regular: 'Αγορά από αγρότη κανονικού καθεστώτος',
      purchase_regular_with_delivery: 'Αγορά κανονικού καθεστώτος με δελτίο αποστολής',
    },
    transporter: { producer: 'Παραγωγός', buyer: 'Αγοραστής', third: 'Τρίτος μεταφορέας' },
    vatStatus: { special: 'Ειδικό', regular: 'Κανονικό' },
    status: {
      issued: 'Εκδόθηκε',
      sent: 'Στάλθηκε',
      send_failed: 'Αποτυχία email',
      void: 'Ακυρώθηκε',
    },
  },
};
