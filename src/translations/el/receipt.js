export default {
  title: 'Παραλαβή',
  notFound: 'Η παραλαβή δεν υπάρχει σε αυτό το τηλέφωνο.',
  issued: 'Η παραλαβή εκδόθηκε',
  showAllBins: 'Εμφάνιση και των %{count} ζυγίσεων',
  corrections: 'Διορθώσεις',
  quotedReason: '«%{reason}»',
  reason: 'Αιτιολογία',
  reasonHint: 'Τουλάχιστον %{count} χαρακτήρες. Ο παραγωγός τη βλέπει στο PDF.',

  actions: {
    share: 'Κοινοποίηση',
    resend: 'Επαναποστολή',
    editEmail: 'Συμπλήρωση email',
    anotherProduct: 'Άλλο προϊόν του παραγωγού',
    correct: 'Διόρθωση',
    void: 'Ακύρωση παραλαβής',
    reissue: 'Επανέκδοση ως αντίγραφο',
    review: 'Σήμανση ως ελεγμένη',
  },
  reissueShort: 'Επανέκδοση',
  markedAsReviewed: 'Η παραλαβή ελέγχθηκε',
  resendQueued: 'Το PDF θα σταλεί στο %{email}',

  reasons: {
    voided: 'Ακυρώθηκε',
    corrected: 'Διόρθωση · Αναθεώρηση %{revision}',
    send_failed: 'Αποτυχία email',
    reading_disagrees: 'Η ανάγνωση διαφέρει',
    reading_replaced: 'Η ανάγνωση άλλαξε',
    reading_refused: 'Δυσανάγνωστη φωτογραφία',
    no_photo: 'Χωρίς φωτογραφία',
    no_email: 'Χωρίς email',
    author_disabled: 'Ανενεργός χειριστής',
    email_pending: 'Αποστέλλεται email',
    not_uploaded: 'Αναμονή αποστολής',
    upload_blocked: 'Η αποστολή σταμάτησε',
  },
  waitingForSignal: 'Αναμονή για σήμα',
  explanations: {
    out_of_tolerance:
      'Ζυγίστηκαν %{actual}, ενώ αναμένονταν %{expected}. Η ανοχή είναι %{tolerance}.',
    voided: 'Η παραλαβή κρατά τον αριθμό της και υπολογίζεται ως 0 kg.',
    corrected: 'Άλλαξε μετά την έκδοση. Δείτε τις Διορθώσεις πιο κάτω.',
    send_failed:
      'Το PDF δεν παραδόθηκε μετά από 5 προσπάθειες. Ελέγξτε τη διεύθυνση ή κοινοποιήστε το.',
    reading_disagrees: 'Ζύγιση %{number}: διαβάστηκε αργότερα %{reading}, καταχωρίστηκε %{gross}.',
    reading_replaced: 'Ζύγιση %{number}: διαβάστηκε %{reading}, καταχωρίστηκε %{gross}.',
    reading_refused: 'Ζύγιση %{number}: συγκρίνετε τα %{gross} με τη φωτογραφία.',
    no_photo: 'Ζύγιση %{number}: %{gross} χωρίς φωτογραφία ζυγαριάς.',
    no_email: 'Ο παραγωγός δεν έχει λάβει το PDF. Προσθέστε email ή κοινοποιήστε το.',
    author_disabled:
      'Έφτασε στον διακομιστή αφού απενεργοποιήθηκε ο λογαριασμός «%{operatorName}».',
    email_pending: 'Ο διακομιστής έλαβε την παραλαβή και στέλνει το PDF.',
    not_uploaded: 'Αποθηκεύτηκε στο τηλέφωνο και θα σταλεί αυτόματα.',
  },
  emailAddedLater: 'Ο παραγωγός δεν είχε τότε email. Η Επαναποστολή στέλνει το PDF στο %{email}.',
  moreBins: { one: 'Και %{count} ακόμη ζύγιση.', other: 'Και %{count} ακόμη ζυγίσεις.' },

  details: {
    title: 'Στοιχεία',
    expected: 'Αναμενόμενα κιλά',
    actual: 'Καθαρό βάρος',
    deviation: 'Απόκλιση',
    tolerance: 'Ανοχή',
    provisionalNumber: 'Προσωρινός αριθμός',
    vat: 'ΑΦΜ',
    transporter: 'Μεταφορά από',
    plate: 'Αρ. κυκλοφορίας',
    note: 'Σημείωση',
    operator: 'Χειριστής',
    sender: 'Μεταφόρτωση από',
    sentTo: 'Email προς',
    sentAt: 'Στάλθηκε στις',
    shared: 'Κοινοποιήθηκε',
    reviewer: 'Ελέγχθηκε από',
    reviewedAt: 'Ελέγχθηκε στις',
    reviewedRevision: 'Ελεγμένη αναθεώρηση',
  },

  email: {
    title: 'Email παραγωγού',
    message: 'Αυτή η παραλαβή και οι επόμενες θα σταλούν σε αυτή τη διεύθυνση.',
    label: 'Email',
    submit: 'Αποθήκευση και αποστολή',
  },

  pdf: {
    title: 'PDF',
    documentName: 'Ζυγολόγιο παραλαβής',
    pageCount: { one: '%{count} σελίδα', other: '%{count} σελίδες' },
    building: 'Προετοιμασία του PDF…',
    errorTitle: 'Το PDF δεν μπόρεσε να εμφανιστεί',
    incompleteTitle: 'Κοινοποίηση χωρίς όλες τις φωτογραφίες;',
    missingPhotos: {
      one: '%{count} φωτογραφία δεν κατέβηκε και λείπει από αυτό το PDF. Δοκιμάστε ξανά όταν έχετε σήμα.',
      other:
        '%{count} φωτογραφίες δεν κατέβηκαν και λείπουν από αυτό το PDF. Δοκιμάστε ξανά όταν έχετε σήμα.',
    },
    shareAnyway: 'Κοινοποίηση όπως είναι',
  },

  photo: {
    label: 'Φωτογραφία της ζύγισης %{number}',
    gross: 'Μικτό %{weight}',
    position: '%{position} από %{total}',
    previous: 'Προηγούμενη ζύγιση',
    next: 'Επόμενη ζύγιση',
    missing: 'Δεν υπάρχει στο τηλέφωνο και δεν μπόρεσε να κατέβει. Ελέγξτε το σήμα.',
    damaged: 'Το αρχείο σε αυτό το τηλέφωνο δεν ανοίγει.',
  },

  correction: {
    title: 'Διόρθωση',
    chooseBin: 'Επιλέξτε ζύγιση για διόρθωση',
    binTitle: 'Διόρθωση ζύγισης %{number}',
    tareHint: 'Αν αλλάξει το απόβαρο, το μικτό μένει ίδιο και αλλάζει το καθαρό.',
    newTotal: 'Νέο σύνολο',
    oldTotal: 'Ήταν %{weight}',
    consequence: 'Η αποθήκευση δημιουργεί την αναθεώρηση %{revision} και νέο PDF για τον παραγωγό.',
    unchanged: 'Δεν άλλαξε τίποτα. Συμπληρώστε το σωστό βάρος, τα τελάρα ή το απόβαρο.',
    saved: 'Η διόρθωση αποθηκεύτηκε',
  },

  void: {
    purpose: 'Για λάθος παραγωγό, λάθος προϊόν ή διπλή καταχώριση.',
    warningTitle: 'Η ακύρωση δεν αναιρείται',
    consequence:
      'Η παραλαβή κρατά τον αριθμό της και υπολογίζεται ως 0 kg αντί για %{weight}. Ο παραγωγός λαμβάνει PDF με την ένδειξη ακύρωσης. Μετά μπορείτε να την επανεκδώσετε ως αντίγραφο.',
    doneTitle: 'Η παραλαβή ακυρώθηκε',
    doneMessage:
      'Λάθος παραγωγός ή προϊόν; Το αντίγραφο ανοίγει ως πρόχειρο με τις ίδιες ζυγίσεις και φωτογραφίες, για να το αλλάξετε και να το εκδώσετε.',
  },
};
