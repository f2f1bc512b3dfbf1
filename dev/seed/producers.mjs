import { getVatErrorCode } from '@kantari/core';
import { v5 as deriveUuid } from 'uuid';

import { createRandom } from '../../tools/reader/scene/random.mjs';

// Each name with the local part of its email address. Everyone here is invented.
const REGULAR_PRODUCERS = [
  ['Νίκος Παπαδάκης', 'n.papadakis'],
  ['Ελένη Καρρά', 'e.karra'],
  ['Γιώργος Μάνος', 'g.manos'],
  ['Σοφία Βλάχου', 's.vlachou'],
  ['Δημήτρης Αλεξίου', 'd.alexiou'],
  ['Κώστας Παπαϊωάννου', 'k.papaioannou'],
  ['Αικατερίνη Τσιρογιάννη', 'a.tsirogianni'],
  ['Βασίλης Γκίκας', 'v.gkikas'],
  ['Χρήστος Ντάλας', 'ch.ntalas'],
  ['Μαρία Οικονόμου', 'm.oikonomou'],
  ['Σπύρος Κατσάνος', 's.katsanos'],
  ['Ευαγγελία Ρίζου', 'e.rizou'],
  ['Παναγιώτης Λάμπρου', 'p.lamprou'],
  ['Θεόδωρος Ζήσης', 'th.zisis'],
  ['Γεωργία Σταύρου', 'g.stavrou'],
  ['Λάμπρος Καραγιάννης', 'l.karagiannis'],
  ['Αθανασία Μπαλάσκα', 'a.balaska'],
  ['Ηλίας Ψαρράς', 'i.psarras'],
  ['Απόστολος Χατζής', 'a.chatzis'],
  ['Βασιλική Ξυλογιάννη', 'v.xylogianni'],
  ['Ανδρέας Φωτίου', 'a.fotiou'],
  ['Μιχάλης Τζίμας', 'm.tzimas'],
  ['Δέσποινα Αναγνώστου', 'd.anagnostou'],
  ['Στέφανος Κολιός', 's.kolios'],
  ['Γιάννης Σακκάς', 'g.sakkas'],
  ['Όλγα Θεοχάρη', 'o.theochari'],
  ['Ευάγγελος Μήτσιος', 'e.mitsios'],
  ['Φώτης Γεωργούλας', 'f.georgoulas'],
  ['Χριστίνα Νάκου', 'ch.nakou'],
  ['Αλέξανδρος Βαρέλης', 'a.varelis'],
  ['Πέτρος Ιωαννίδης', 'p.ioannidis'],
  ['Ζωή Κοντογιάννη', 'z.kontogianni'],
  ['Άγγελος Ρούσσος', 'a.roussos'],
  ['Ειρήνη Ευθυμίου', 'e.efthymiou'],
  ['Αφοί Τσώλη Ο.Ε.', 'afoi.tsoli'],
  ['Κτήμα Ελαιώνας Ι.Κ.Ε.', 'ktima.elaionas'],
  ['Οπωρώνες Κάμπου Ε.Π.Ε.', 'oporones.kampou'],
  ['Ομάδα Παραγωγών Ελιάς και Ακτινιδίου Κάτω Κάμπου Α.Ε.', 'omada.kampou'],
];

const VILLAGES = [
  'Πέτα',
  'Κομπότι',
  'Νεοχώρι',
  'Γραμμενίτσα',
  'Κωστακιοί',
  'Σελλάδες',
  'Ανέζα',
  'Χαλκιάδες',
];
const PLATE_SERIES = ['ΑΤΕ', 'ΑΤΖ', 'ΑΤΗ', 'ΑΤΙ'];

/**
 * @param {number} body Eight digits.
 * @returns {string} The VAT number that starts with them.
 */
export const appendVatCheckDigit = (body) =>
  Array.from({ length: 10 }, (_, digit) => `${body}${digit}`).find(
    (vat) => getVatErrorCode(vat) === null,
  );

const createProducerFields = (name, emailName) => {
  const random = createRandom(name);
  const isLegalEntity = name.endsWith('.');
  return {
    name,
    vat: appendVatCheckDigit(
      random.integer(10_000_000, 16_999_999) + (isLegalEntity ? 70_000_000 : 0),
    ),
    taxOffice: 'Άρτας',
    address: `${random.pick(VILLAGES)} Άρτας`,
    email: emailName && `${emailName}@farm.example`,
    phone: `690 000 ${random.integer(1000, 9999)}`,
    plate: `${random.pick(PLATE_SERIES)}-${random.integer(1000, 9999)}`,
    vatStatus: isLegalEntity || random.chance(0.4) ? 'regular' : 'special',
    accountingCode: `50.00.${random.integer(1000, 9999)}`,
  };
};

/**
 * @param {import('../api/accounts.mjs').Account} account
 * @returns {Promise<{regular: object[], withoutEmail: object, archived: object}>}
 */
export const seedProducers = async ({ api, user }) => {
  const createProducer = async ([name, emailName]) => {
    const { producers } = await api.request('POST', '/producers', {
      operation: 'create',
      id: deriveUuid(name, user.companyId),
      fields: createProducerFields(name, emailName),
    });
    return producers[0];
  };

  const regular = await Promise.all(REGULAR_PRODUCERS.map(createProducer));
  const withoutEmail = await createProducer(['Σωτήρης Μπούκας', null]);
  const archived = await createProducer(['Αριστείδης Πανταζής', 'a.pantazis']);
  await api.request('POST', '/producers', {
    operation: 'update',
    id: archived.id,
    fields: { archived: true },
  });
  return { regular, withoutEmail, archived };
};
