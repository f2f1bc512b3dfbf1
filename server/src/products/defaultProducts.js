import { randomUUID } from 'node:crypto';

const UNGRADED = { en: 'Ungraded', el: 'Χωρίς διαλογή' };

const appendUnit = (ranges, en, el = en) =>
  ranges.map((range) => ({ en: `${range} ${en}`, el: `${range} ${el}` }));

// The crate weights are typical values. The setup checklist asks the admin to confirm them.
const CATALOGUE = [
  {
    name: { en: 'Olives', el: 'Ελιές' },
    crateWeightKg: 2,
    // The ranges are pieces per kilogram.
    labels: [
      'Mammoth 101–110',
      'Colossal 121–140',
      'Giants 141–160',
      'Jumbo 181–200',
      'Extra Large 201–230',
      'Large 231–260',
      'Superior 261–290',
    ].map((grade) => ({ en: grade, el: grade })),
  },
  {
    name: { en: 'Olive oil', el: 'Ελαιόλαδο' },
    crateWeightKg: 1,
    labels: [
      { en: 'Extra virgin', el: 'Εξαιρετικό παρθένο' },
      { en: 'Virgin', el: 'Παρθένο' },
      { en: 'Lampante', el: 'Λαμπάντε' },
    ],
  },
  {
    name: { en: 'Cherries', el: 'Κεράσια' },
    crateWeightKg: 0.8,
    labels: appendUnit(['22–24', '24–26', '26–28', '28–30', '30–32', '32+'], 'mm'),
  },
  {
    name: { en: 'Peaches', el: 'Ροδάκινα' },
    crateWeightKg: 1.8,
    labels: appendUnit(
      ['D 51–56', 'C 56–61', 'B 61–67', 'A 67–73', 'AA 73–80', 'AAA 80–90', 'AAAA 90+'],
      'mm',
    ),
  },
  {
    name: { en: 'Kiwis', el: 'Ακτινίδια' },
    crateWeightKg: 1.8,
    labels: appendUnit([20, 23, 25, 27, 30, 33, 36, 39, 42], 'count', 'τεμάχια'),
  },
  {
    name: { en: 'Apples', el: 'Μήλα' },
    crateWeightKg: 2,
    labels: appendUnit(['60–65', '65–70', '70–75', '75–80', '80–85', '85+'], 'mm'),
  },
  {
    name: { en: 'Pears', el: 'Αχλάδια' },
    crateWeightKg: 1.8,
    labels: appendUnit(['50–55', '55–60', '60–65', '65–70', '70–75', '75+'], 'mm'),
  },
  {
    name: { en: 'Grapes', el: 'Σταφύλια' },
    crateWeightKg: 1.5,
    labels: [
      { en: 'Table', el: 'Επιτραπέζια' },
      { en: 'Wine', el: 'Οινοποιήσιμα' },
    ],
  },
  {
    name: { en: 'Tomatoes', el: 'Ντομάτες' },
    crateWeightKg: 1.5,
    labels: appendUnit(['MM 47–57', 'M 57–67', 'G 67–82', 'GG 82–102'], 'mm'),
  },
  {
    name: { en: 'Cucumbers', el: 'Αγγούρια' },
    crateWeightKg: 1.5,
    labels: appendUnit(['250–300', '300–350', '350–400', '400–500', '500–600'], 'g'),
  },
  {
    name: { en: 'Peppers', el: 'Πιπεριές' },
    crateWeightKg: 1.2,
    labels: appendUnit(['M 50–70', 'G 70–90', 'GG 90–110'], 'mm'),
  },
  {
    name: { en: 'Eggplants', el: 'Μελιτζάνες' },
    crateWeightKg: 1.2,
    labels: [
      { en: 'Round', el: 'Φλάσκα' },
      { en: 'Long', el: 'Τσακώνικη' },
    ],
  },
];

/**
 * @param {'en' | 'el'} language
 * @returns {Omit<import('@kantari/core').Product, 'unit' | 'version'>[]} A new company's products.
 */
export const createDefaultProducts = (language) =>
  CATALOGUE.map(({ name, crateWeightKg, labels }, sortIndex) => ({
    id: randomUUID(),
    name: name[language],
    tolerancePct: null,
    accountingCode: null,
    active: true,
    sortIndex,
    sizes: [UNGRADED, ...labels].map((label) => ({
      id: randomUUID(),
      label: label[language],
      crateWeightKg,
    })),
  }));
