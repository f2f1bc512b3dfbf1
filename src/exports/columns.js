import { LABELS } from '@kantari/core';

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {'text' | 'enum' | 'number' | 'date' | 'time' | 'dateTime'} type
 * @property {string} header
 * @property {Record<string, string>} [labels] The text of each value of an enum.
 */

const CORRECTION_KIND_LABELS = {
  en: { weighing: 'Correction', void: 'Void' },
  el: { weighing: 'Διόρθωση', void: 'Ακύρωση' },
};

const DEFINITIONS = {
  receiptNumber: { type: 'text', en: 'Receipt number', el: 'Αριθμός παραλαβής' },
  provisionalNumber: { type: 'text', en: 'Provisional number', el: 'Προσωρινός αριθμός' },
  revision: { type: 'number', en: 'Revision', el: 'Αναθεώρηση' },
  status: { type: 'enum', en: 'Status', el: 'Κατάσταση' },
  date: { type: 'date', en: 'Date', el: 'Ημερομηνία' },
  time: { type: 'time', en: 'Time', el: 'Ώρα' },
  lastChangedAt: { type: 'dateTime', en: 'Last change', el: 'Τελευταία αλλαγή' },
  producerName: { type: 'text', en: 'Producer', el: 'Παραγωγός' },
  producerVat: { type: 'text', en: 'VAT number', el: 'ΑΦΜ' },
  producerTaxOffice: { type: 'text', en: 'Tax office', el: 'ΔΟΥ' },
  producerAddress: { type: 'text', en: 'Address', el: 'Διεύθυνση' },
  producerEmail: { type: 'text', en: 'Email', el: 'Email' },
  producerPhone: { type: 'text', en: 'Phone', el: 'Τηλέφωνο' },
  producerPlate: { type: 'text', en: 'Producer plate', el: 'Αρ. κυκλοφορίας παραγωγού' },
  producerVatStatus: { type: 'enum', en: 'VAT status', el: 'Καθεστώς ΦΠΑ' },
  producerAccountingCode: { type: 'text', en: 'Producer accounting code', el: 'Κωδικός παραγωγού' },
  productName: { type: 'text', en: 'Product', el: 'Προϊόν' },
  productAccountingCode: { type: 'text', en: 'Product accounting code', el: 'Κωδικός προϊόντος' },
  size: { type: 'text', en: 'Size', el: 'Μέγεθος' },
  bin: { type: 'number', en: 'Bin', el: 'Ζύγιση' },
  grossKg: { type: 'number', en: 'Gross kg', el: 'Μικτό kg' },
  crates: { type: 'number', en: 'Crates', el: 'Τελάρα' },
  crateWeightKg: { type: 'number', en: 'Crate weight kg', el: 'Βάρος τελάρου kg' },
  containerTareKg: { type: 'number', en: 'Pallet or bin tare kg', el: 'Απόβαρο παλέτας kg' },
  tareKg: { type: 'number', en: 'Tare kg', el: 'Απόβαρο kg' },
  netKg: { type: 'number', en: 'Net kg', el: 'Καθαρό kg' },
  transporter: { type: 'enum', en: 'Transported by', el: 'Μεταφορά από' },
  transportPlate: { type: 'text', en: 'Transport plate', el: 'Αρ. κυκλοφορίας μεταφοράς' },
  documentType: { type: 'enum', en: 'Document type', el: 'Παραστατικό' },
  operatorName: { type: 'text', en: 'Operator', el: 'Χειριστής' },
  note: { type: 'text', en: 'Note', el: 'Σημείωση' },
  expectedKg: { type: 'number', en: 'Expected kg', el: 'Αναμενόμενα κιλά' },
  binCount: { type: 'number', en: 'Bins', el: 'Ζυγίσεις' },
  receiptCount: { type: 'number', en: 'Receipts', el: 'Παραλαβές' },
  voidCount: { type: 'number', en: 'Void receipts', el: 'Ακυρωμένες παραλαβές' },
  correctionKind: { type: 'enum', en: 'Change', el: 'Αλλαγή' },
  correctedAt: { type: 'dateTime', en: 'Changed at', el: 'Ημερομηνία αλλαγής' },
  correctedBy: { type: 'text', en: 'Changed by', el: 'Αλλαγή από' },
  reason: { type: 'text', en: 'Reason', el: 'Αιτιολογία' },
  oldNetKg: { type: 'number', en: 'Old net kg', el: 'Παλιό καθαρό kg' },
  newNetKg: { type: 'number', en: 'New net kg', el: 'Νέο καθαρό kg' },
  oldGrossKg: { type: 'number', en: 'Old gross kg', el: 'Παλιό μικτό kg' },
  newGrossKg: { type: 'number', en: 'New gross kg', el: 'Νέο μικτό kg' },
  oldCrates: { type: 'number', en: 'Old crates', el: 'Παλιά τελάρα' },
  newCrates: { type: 'number', en: 'New crates', el: 'Νέα τελάρα' },
  oldCrateWeightKg: { type: 'number', en: 'Old crate weight kg', el: 'Παλιό βάρος τελάρου kg' },
  newCrateWeightKg: { type: 'number', en: 'New crate weight kg', el: 'Νέο βάρος τελάρου kg' },
  oldContainerTareKg: { type: 'number', en: 'Old pallet tare kg', el: 'Παλιό απόβαρο παλέτας kg' },
  newContainerTareKg: { type: 'number', en: 'New pallet tare kg', el: 'Νέο απόβαρο παλέτας kg' },
};

const RECEIPT_KEYS = [
  'receiptNumber',
  'provisionalNumber',
  'revision',
  'status',
  'date',
  'time',
  'lastChangedAt',
];

const PRODUCER_AND_PRODUCT_KEYS = [
  'producerName',
  'producerVat',
  'producerTaxOffice',
  'producerAddress',
  'producerEmail',
  'producerPhone',
  'producerPlate',
  'producerVatStatus',
  'producerAccountingCode',
  'productName',
  'productAccountingCode',
];

const TOTAL_KEYS = ['binCount', 'grossKg', 'crates', 'tareKg', 'netKg'];
const DELIVERY_KEYS = ['transporter', 'transportPlate', 'documentType', 'operatorName', 'note'];

/** The column keys of each table, in order. Only XLSX has the tables after the first. */
export const COLUMN_KEYS = {
  weighings: [
    ...RECEIPT_KEYS,
    ...PRODUCER_AND_PRODUCT_KEYS,
    'size',
    'bin',
    'grossKg',
    'crates',
    'crateWeightKg',
    'containerTareKg',
    'tareKg',
    'netKg',
    ...DELIVERY_KEYS,
  ],
  receipts: [
    ...RECEIPT_KEYS,
    ...PRODUCER_AND_PRODUCT_KEYS,
    'size',
    ...TOTAL_KEYS,
    'expectedKg',
    ...DELIVERY_KEYS,
  ],
  producers: [...PRODUCER_AND_PRODUCT_KEYS, 'receiptCount', 'voidCount', ...TOTAL_KEYS],
  corrections: [
    'receiptNumber',
    'revision',
    'producerName',
    'producerVat',
    'correctionKind',
    'correctedAt',
    'correctedBy',
    'reason',
    'bin',
    'oldNetKg',
    'newNetKg',
    'oldGrossKg',
    'newGrossKg',
    'oldCrates',
    'newCrates',
    'oldCrateWeightKg',
    'newCrateWeightKg',
    'oldContainerTareKg',
    'newContainerTareKg',
  ],
};

/**
 * @param {keyof typeof COLUMN_KEYS} tableName
 * @param {'en' | 'el'} language
 * @returns {Column[]}
 */
export const getColumns = (tableName, language) => {
  const labelsByKey = {
    status: LABELS[language].status,
    producerVatStatus: LABELS[language].vatStatus,
    transporter: LABELS[language].transporter,
    documentType: LABELS[language].documentType,
    correctionKind: CORRECTION_KIND_LABELS[language],
  };
  return COLUMN_KEYS[tableName].map((key) => ({
    key,
    type: DEFINITIONS[key].type,
    header: DEFINITIONS[key][language],
    labels: labelsByKey[key],
  }));
};
