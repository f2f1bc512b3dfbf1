import { getReceiptNumber } from '../../receiptNumber.js';
import { createBox, createRow, createStack } from '../layout.js';
import { TEXT_STYLES } from '../theme.js';

/** @import { Context } from '../context.js' */
/** @import { Element } from '../layout.js' */

const describeRevision = ({ receipt, wording, formatDateTime }) =>
  [
    formatDateTime(receipt.issuedAt),
    receipt.revision > 1 && `${wording.revision} ${receipt.revision}`,
    receipt.isVoid && wording.void,
  ]
    .filter(Boolean)
    .join(' · ');

// Until the server assigns the final number, the provisional one is the heading above this line.
const describeProvisionalNumber = ({ receipt, wording }) =>
  receipt.number === null
    ? wording.provisionalNumber
    : `${wording.provisionalNumber} ${receipt.provisionalNumber}`;

/**
 * Every page carries the number and the marks, so that a loose page can be identified.
 * @param {Context} context
 * @param {number} pageNumber
 * @returns {Element}
 */
export const createPageHeader = (context, pageNumber) => {
  const { receipt, wording, createText } = context;
  const titleStyle = pageNumber === 1 ? TEXT_STYLES.title : TEXT_STYLES.heading;
  const titleColumn = createStack([
    createText(wording.title, titleStyle),
    createText(describeRevision(context), TEXT_STYLES.bold),
  ]);
  const numberColumn = createStack([
    createText(getReceiptNumber(receipt), { ...titleStyle, align: 'right' }),
    createText(describeProvisionalNumber(context), { align: 'right' }),
  ]);
  return createBox(createRow([titleColumn, numberColumn], [1, 1]), { paddingX: 0, paddingY: 20 });
};

/**
 * @param {Context} context
 * @param {number} pageNumber
 * @param {number} pageCount
 * @returns {Element}
 */
export const createPageFooter = ({ wording, createText }, pageNumber, pageCount) =>
  createRow(
    [
      createText(wording.footer, TEXT_STYLES.label),
      createText(`Kantari · ${wording.page} ${pageNumber} / ${pageCount}`, {
        ...TEXT_STYLES.label,
        align: 'right',
      }),
    ],
    [2, 1],
  );
