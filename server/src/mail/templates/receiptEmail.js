import { formatNumber, getReceiptNumber } from '@kantari/core';
import moment from 'moment-timezone';

import { renderEmail } from './layout.js';

const WORDING = {
  en: {
    issued: {
      heading: 'Weighing receipt',
      introduction: 'Thank you for your delivery. Your receipt is attached as a PDF.',
    },
    revised: {
      heading: 'Corrected weighing receipt',
      introduction: 'Your receipt was corrected. The attached PDF replaces every earlier copy.',
    },
    void: {
      heading: 'Void weighing receipt',
      introduction: 'This receipt no longer counts. The attached PDF replaces every earlier copy.',
    },
    revision: 'Revision',
    voided: 'Receipt voided',
    reason: 'Reason',
    netTotal: 'Total net weight',
    number: 'Number',
    provisionalNumber: 'Provisional number',
    date: 'Date',
    dateFormat: 'D MMM YYYY, HH:mm',
    producer: 'Producer',
    product: 'Product',
    size: 'Size',
    bins: 'Bins',
    closing: 'If something is wrong, please contact us and quote the number above.',
    disclaimer: 'This is not a tax or transport document.',
  },
  el: {
    issued: {
      heading: 'Ζυγολόγιο παραλαβής',
      introduction: 'Σας ευχαριστούμε για την παράδοση. Το ζυγολόγιο επισυνάπτεται σε PDF.',
    },
    revised: {
      heading: 'Διορθωμένο ζυγολόγιο παραλαβής',
      introduction: 'Η παραλαβή διορθώθηκε. Το συνημμένο PDF αντικαθιστά κάθε προηγούμενο.',
    },
    void: {
      heading: 'Ακυρωμένο ζυγολόγιο παραλαβής',
      introduction: 'Η παραλαβή δεν ισχύει πλέον. Το συνημμένο PDF αντικαθιστά κάθε προηγούμενο.',
    },
    revision: 'Αναθεώρηση',
    voided: 'Η παραλαβή ακυρώθηκε',
    reason: 'Αιτιολογία',
    netTotal: 'Συνολικό καθαρό βάρος',
    number: 'Αριθμός',
    provisionalNumber: 'Προσωρινός αριθμός',
    date: 'Ημερομηνία',
    dateFormat: 'DD/MM/YYYY, HH:mm',
    producer: 'Παραγωγός',
    product: 'Προϊόν',
    size: 'Μέγεθος',
    bins: 'Ζυγίσεις',
    closing: 'Αν κάτι δεν είναι σωστό, επικοινωνήστε μαζί μας και αναφέρετε τον παραπάνω αριθμό.',
    disclaimer: 'Δεν αποτελεί φορολογικό παραστατικό ούτε παραστατικό διακίνησης.',
  },
};

const describeRevision = ({ revision, isVoid, corrections }, wording) => {
  if (revision === 1) return { ...wording.issued, subjectSuffix: '' };
  const { reason } = isVoid ? corrections.find(({ kind }) => kind === 'void') : corrections.at(-1);
  const text = `${wording.reason}: ${reason}`;
  if (isVoid) {
    const alert = { tone: 'danger', title: wording.voided, text };
    return { ...wording.void, alert, subjectSuffix: '' };
  }
  const alert = { tone: 'warning', title: `${wording.revision} ${revision}`, text };
  return { ...wording.revised, alert, subjectSuffix: ` (${alert.title})` };
};

/**
 * @param {import('@kantari/core').Receipt} receipt
 * @returns {import('./layout.js').RenderedEmail} In the language of the receipt's PDF.
 */
export const renderReceiptEmail = (receipt) => {
  const { company, producer, product, size } = receipt.snapshot;
  const { language } = company;
  const wording = WORDING[language];
  const receiptNumber = getReceiptNumber(receipt);
  const { subjectSuffix, ...revisionContent } = describeRevision(receipt, wording);

  return renderEmail({
    ...revisionContent,
    language,
    subject: `${revisionContent.heading} ${receiptNumber}${subjectSuffix} – ${company.name}`,
    companyName: company.name,
    highlight: {
      label: wording.netTotal,
      value: `${formatNumber(receipt.netTotalKg, language)} kg`,
    },
    details: [
      [wording.number, receiptNumber],
      [wording.provisionalNumber, receipt.provisionalNumber],
      [wording.date, moment.tz(receipt.issuedAt, company.timeZone).format(wording.dateFormat)],
      [wording.producer, producer.name],
      [wording.product, product.name],
      [wording.size, size?.label ?? null],
      [wording.bins, String(receipt.weighings.length)],
    ],
    closing: wording.closing,
    footerLines: [
      [company.name, company.address, company.phone].filter(Boolean).join(' · '),
      wording.disclaimer,
    ],
  });
};
