import { sumWeighings } from '../../weights.js';
import { createBox, createRow, createStack } from '../layout.js';
import { COLORS, TEXT_STYLES } from '../theme.js';

const COLUMN_RATIOS = [8, 7, 5, 9, 8, 7, 7];
const WEIGHT_KEYS = ['grossKg', 'crateWeightKg', 'containerTareKg', 'tareKg', 'netKg'];

const countDecimals = (value) => String(value).split('.')[1]?.length ?? 0;

const createTableRow = ({ createText }, cells, textStyle, boxStyle) => {
  const elements = cells.map((cell, index) =>
    createText(cell, {
      align: index === 0 ? 'left' : 'right',
      weight: index === cells.length - 1 ? 'bold' : 'regular',
      ...textStyle,
    }),
  );
  return createBox(createRow(elements, COLUMN_RATIOS, 2), {
    paddingX: 10,
    paddingY: 3,
    ...boxStyle,
  });
};

const createHeaderRow = (context) => {
  const { bin, gross, crates, crateWeight, containerTare, tare, net } = context.wording;
  const addUnit = (label) => `${label} kg`;
  return createTableRow(
    context,
    [bin, addUnit(gross), crates, ...[crateWeight, containerTare, tare, net].map(addUnit)],
    { ...TEXT_STYLES.bold, size: 8 },
    { paddingY: 4, backgroundColor: COLORS.sectionHeader },
  );
};

const createBinRow = (context, weighing, formatWeight) => {
  const { corrections, isVoid } = context.receipt;
  const { id, seq, grossKg, crates, crateWeightKg, containerTareKg, tareKg, netKg } = weighing;
  const isCorrected = corrections.some(({ weighingId }) => weighingId === id);
  return createTableRow(
    context,
    [
      isCorrected ? `${seq} · ${context.wording.corrected}` : String(seq),
      formatWeight(grossKg),
      context.formatDecimal(crates),
      ...[crateWeightKg, containerTareKg, tareKg, netKg].map(formatWeight),
    ],
    { hasStrikethrough: isVoid },
    { ruleColor: COLORS.divider },
  );
};

const createTotalRow = (context, formatWeight) => {
  const { receipt, wording, formatDecimal } = context;
  const { grossKg, crates, tareKg, netKg } = sumWeighings(receipt.isVoid ? [] : receipt.weighings);
  return createTableRow(
    context,
    [
      wording.total,
      formatWeight(grossKg),
      formatDecimal(crates),
      '',
      '',
      formatWeight(tareKg),
      formatWeight(netKg),
    ],
    TEXT_STYLES.bold,
    { paddingY: 4, backgroundColor: COLORS.card },
  );
};

/**
 * @param {import('../context.js').Context} context
 * @returns {import('../pagination.js').Section} The table of bins with its totals.
 */
export const createBinSection = (context) => {
  const { receipt, wording, createText, formatDecimal } = context;
  // One decimal count for the whole table aligns the decimal separators.
  const decimalCount = Math.max(
    ...receipt.weighings.flatMap((bin) => WEIGHT_KEYS.map((key) => countDecimals(bin[key]))),
  );
  const formatWeight = (kg) => formatDecimal(kg, decimalCount);
  const binRows = receipt.weighings.map((bin) => createBinRow(context, bin, formatWeight));
  // The totals never start a page without a bin above them.
  const lastRows = createStack([binRows.pop(), createTotalRow(context, formatWeight)]);
  return {
    heading: createStack(
      [createText(wording.bins, TEXT_STYLES.heading), createHeaderRow(context)],
      4,
    ),
    rows: [...binRows, lastRows],
  };
};
