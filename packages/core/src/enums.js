export const LANGUAGES = ['en', 'el'];
export const ROLES = ['operator', 'admin', 'accountant'];
export const VAT_STATUSES = ['special', 'regular'];
export const TRANSPORTERS = ['producer', 'buyer', 'third'];
export const DOCUMENT_TYPES = [
  'purchase_special',
  'purchase_regular_with_delivery',
  'purchase_regular',
];
export const RECEIPT_STATUSES = ['issued', 'sent', 'send_failed'];
export const EMAIL_STATES = ['waiting_for_photos', 'queued', 'sent', 'failed', 'no_address'];
export const SETUP_STEPS = [
  'company_details',
  'crate_weights',
  'import_producers',
  'invite_operator',
];

/** Attention reasons that "Mark as reviewed" clears. */
export const REVIEWABLE_REASONS = [
  'out_of_tolerance',
  'voided',
  'corrected',
  'send_failed',
  'reading_disagrees',
  'reading_replaced',
  'reading_refused',
  'no_photo',
  'no_email',
  'author_disabled',
];
