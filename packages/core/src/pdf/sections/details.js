import { createRow, createStack } from '../layout.js';
import { TEXT_STYLES } from '../theme.js';

/** @import { Context } from '../context.js' */
/** @import { Section } from '../pagination.js' */

const createParty = ({ wording, labels, createField, createText }, role, party) => {
  const { name, vat, taxOffice, vatStatus, address, phone, email } = party;
  const lines = [
    [`${wording.vat}: ${vat}`, vatStatus && `${wording.vatStatus}: ${labels.vatStatus[vatStatus]}`],
    [taxOffice && `${wording.taxOffice}: ${taxOffice}`],
    [address],
    [phone && `${wording.phone}: ${phone}`, email],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  return createStack([
    createField(role, name, TEXT_STYLES.heading),
    ...lines.map((line) => line && createText(line)),
  ]);
};

/**
 * @param {Context} context
 * @returns {Section} The buyer and the producer, side by side.
 */
export const createPartySection = (context) => {
  const { company, producer } = context.receipt.snapshot;
  const parties = [
    createParty(context, context.wording.buyer, company),
    createParty(context, context.wording.producer, producer),
  ];
  return { rows: [createRow(parties, [1, 1])] };
};

/**
 * @param {Context} context
 * @returns {Section} Document type, transport, operator and note.
 */
export const createDeliverySection = ({ receipt, wording, labels, createField }) => {
  const { docType, transporter, transportPlate, operatorName, note } = receipt;
  const createFieldRow = (fields) => createRow(fields.filter(Boolean), [1, 1]);
  const transport = createFieldRow([
    createField(wording.transporter, labels.transporter[transporter]),
    transportPlate && createField(wording.plate, transportPlate),
  ]);
  const fieldRows = [
    createFieldRow([createField(wording.documentType, labels.documentType[docType]), transport]),
    createFieldRow([
      createField(wording.operator, operatorName),
      note && createField(wording.note, note),
    ]),
  ];
  return { rows: [createStack(fieldRows, 7)] };
};
