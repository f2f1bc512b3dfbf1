import { renderEmail } from './layout.js';

const WORDING = {
  en: {
    heading: 'Your invitation to Kantari',
    introduction:
      'Open the Kantari app and sign in with your email address. Type this code in the password field, and then choose your own password.',
    code: 'One-time code',
    name: 'Name',
    email: 'Email',
    role: 'Role',
    roles: { operator: 'Operator', admin: 'Admin', accountant: 'Accountant' },
    describeLifetime: (dayCount) =>
      `The code works once and expires in ${dayCount} days. If it has expired, ask your admin to invite you again.`,
    footer: 'If you did not expect this invitation, you can ignore it.',
  },
  el: {
    heading: 'Η πρόσκλησή σας στο Kantari',
    introduction:
      'Ανοίξτε την εφαρμογή Kantari και συνδεθείτε με το email σας. Γράψτε αυτόν τον κωδικό στο πεδίο του κωδικού πρόσβασης και μετά επιλέξτε τον δικό σας.',
    code: 'Κωδικός μίας χρήσης',
    name: 'Ονοματεπώνυμο',
    email: 'Email',
    role: 'Ρόλος',
    roles: { operator: 'Χειριστής', admin: 'Διαχειριστής', accountant: 'Λογιστής' },
    describeLifetime: (dayCount) =>
      `Ο κωδικός χρησιμοποιείται μία φορά και λήγει σε ${dayCount} ημέρες. Αν έχει λήξει, ζητήστε νέα πρόσκληση από τον διαχειριστή σας.`,
    footer: 'Αν δεν περιμένατε αυτή την πρόσκληση, μπορείτε να την αγνοήσετε.',
  },
};

/**
 * @param {object} invitation
 * @param {{name: string, language: 'en' | 'el'}} invitation.company
 * @param {{displayName: string, email: string, role: string}} invitation.user
 * @param {string} invitation.code
 * @param {number} invitation.lifetimeDays
 * @returns {import('./layout.js').RenderedEmail}
 */
export const renderInvitationEmail = ({ company, user, code, lifetimeDays }) => {
  const wording = WORDING[company.language];
  return renderEmail({
    language: company.language,
    subject: `${wording.heading} – ${company.name}`,
    companyName: company.name,
    heading: wording.heading,
    introduction: wording.introduction,
    highlight: { label: wording.code, value: code, isCode: true },
    details: [
      [wording.name, user.displayName],
      [wording.email, user.email],
      [wording.role, wording.roles[user.role]],
    ],
    closing: wording.describeLifetime(lifetimeDays),
    footerLines: [wording.footer],
  });
};
