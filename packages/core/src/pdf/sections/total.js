import { getReceiptDeviation } from '../../tolerance.js';
import { createBox, createRow, createStack } from '../layout.js';
import { COLORS, TEXT_STYLES } from '../theme.js';

const BAND_COLORS = {
  green: { color: COLORS.success, backgroundColor: COLORS.successSurface },
  amber: { color: COLORS.warning, backgroundColor: COLORS.warningSurface },
  red: { color: COLORS.danger, backgroundColor: COLORS.dangerSurface },
};

const createTotalCard = ({ receipt, wording, createField, createText, formatKg }) => {
  const { product, size } = receipt.snapshot;
  const productColumn = createStack([
    createField(wording.product, product.name, { ...TEXT_STYLES.heading, size: 14 }),
    size && createText(`${wording.size}: ${size.label}`),
  ]);
  const totalColumn = createStack([
    createText(wording.netTotal, { ...TEXT_STYLES.label, align: 'right' }),
    createText(formatKg(receipt.netTotalKg), { ...TEXT_STYLES.headline, align: 'right' }),
  ]);
  return createBox(createRow([productColumn, totalColumn], [4, 3]), {
    paddingX: 10,
    paddingY: 9,
    backgroundColor: COLORS.card,
  });
};

const createDeviationCard = (context, { band, kg, pct }) => {
  const { receipt, wording, createField, formatDecimal, formatKg } = context;
  const { color, backgroundColor } = BAND_COLORS[band];
  const bandStyle = { ...TEXT_STYLES.bold, color };
  const deviationText = `${kg > 0 ? '+' : ''}${formatKg(kg)} (${formatDecimal(pct)}%)`;
  const toleranceLabel = `${wording.tolerance} ${formatDecimal(receipt.snapshot.tolerancePct)}%`;
  const fields = [
    createField(wording.expected, formatKg(receipt.expectedKg), TEXT_STYLES.bold),
    createField(wording.actual, formatKg(receipt.netTotalKg), TEXT_STYLES.bold),
    createField(wording.deviation, deviationText, bandStyle),
    createField(toleranceLabel, wording.bands[band], bandStyle),
  ];
  return createBox(createRow(fields, [1, 1, 1, 1]), { paddingX: 10, paddingY: 6, backgroundColor });
};

/**
 * @param {import('../context.js').Context} context
 * @returns {import('../pagination.js').Section} Product, net total, and expected against actual.
 */
export const createTotalSection = (context) => {
  const deviation = getReceiptDeviation(context.receipt);
  const cards = [createTotalCard(context), deviation && createDeviationCard(context, deviation)];
  return { rows: [createStack(cards, 4)] };
};
