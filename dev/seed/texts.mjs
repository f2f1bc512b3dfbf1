/** What the demo company's staff typed, in each company language. */
export const TEXTS = {
  en: {
    correctionReason: 'Two more crates were on the pallet than were counted',
    voidReason: 'Issued to the wrong producer',
    restTomorrow: 'The rest of the load arrives tomorrow.',
    wetCrates: 'Picked after rain, so the crates were wet.',
  },
  el: {
    correctionReason: 'Η παλέτα είχε δύο τελάρα περισσότερα από όσα μετρήθηκαν',
    voidReason: 'Εκδόθηκε σε λάθος παραγωγό',
    restTomorrow: 'Το υπόλοιπο φορτίο θα έρθει αύριο.',
    wetCrates: 'Συγκομιδή μετά από βροχή, τα τελάρα ήταν βρεγμένα.',
  },
};
