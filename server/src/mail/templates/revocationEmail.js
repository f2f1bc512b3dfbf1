import { formatNumber } from '@kantari/core';

import { renderEmail } from './layout.js';

const WORDING = {
  en: {
    heading: 'Unsent receipts on a phone',
    introduction:
      'A disabled user was signed out of Kantari. Their phone still holds receipts or producer changes that have not reached the company.',
    pendingCount: 'Records waiting to be sent',
    user: 'User',
    device: 'Phone',
    devicePrefix: 'Number prefix',
    closing:
      'Nothing is lost. Have any active operator or admin sign in on that phone, and the records are sent. Do not uninstall the app before then.',
    footer: 'You receive this message because you are an admin in Kantari.',
  },
  el: {
    heading: 'Παραλαβές που δεν στάλθηκαν',
    introduction:
      'Ένας απενεργοποιημένος χρήστης αποσυνδέθηκε από το Kantari. Στο τηλέφωνό του υπάρχουν ακόμη παραλαβές ή αλλαγές παραγωγών που δεν έχουν φτάσει στην εταιρεία.',
    pendingCount: 'Εγγραφές σε αναμονή αποστολής',
    user: 'Χρήστης',
    device: 'Τηλέφωνο',
    devicePrefix: 'Πρόθεμα αρίθμησης',
    closing:
      'Δεν έχει χαθεί τίποτα. Μόλις συνδεθεί σε αυτό το τηλέφωνο οποιοσδήποτε ενεργός χειριστής ή διαχειριστής, οι εγγραφές θα σταλούν. Μην απεγκαταστήσετε την εφαρμογή μέχρι τότε.',
    footer: 'Λαμβάνετε αυτό το μήνυμα επειδή είστε διαχειριστής στο Kantari.',
  },
};

/**
 * @param {object} revocation
 * @param {{name: string, language: 'en' | 'el'}} revocation.company
 * @param {import('@kantari/core').Notice} revocation.notice
 * @returns {import('./layout.js').RenderedEmail}
 */
export const renderRevocationEmail = ({ company, notice }) => {
  const { language } = company;
  const wording = WORDING[language];
  return renderEmail({
    language,
    subject: `${wording.heading} – ${notice.userName}`,
    companyName: company.name,
    heading: wording.heading,
    introduction: wording.introduction,
    highlight: { label: wording.pendingCount, value: formatNumber(notice.pendingCount, language) },
    details: [
      [wording.user, notice.userName],
      [wording.device, notice.deviceName],
      [wording.devicePrefix, notice.devicePrefix],
    ],
    closing: wording.closing,
    footerLines: [wording.footer],
  });
};
