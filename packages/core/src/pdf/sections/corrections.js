import { createBox, createRow, createStack } from '../layout.js';
import { COLORS, TEXT_STYLES } from '../theme.js';

/** @import { Context } from '../context.js' */
/** @import { Section } from '../pagination.js' */

const describeChangedValues = ({ wording, formatDecimal, formatKg }, { oldValues, newValues }) =>
  [
    { key: 'grossKg', label: wording.gross, formatValue: formatKg },
    { key: 'crates', label: wording.crates, formatValue: formatDecimal },
    { key: 'crateWeightKg', label: wording.crateWeight, formatValue: formatKg },
    { key: 'containerTareKg', label: wording.containerTare, formatValue: formatKg },
  ]
    .filter(({ key }) => oldValues[key] !== newValues[key])
    .map(
      ({ key, label, formatValue }) =>
        `${label}: ${formatValue(oldValues[key])} → ${formatValue(newValues[key])}`,
    );

const createLogEntry = (context, correction) => {
  const { receipt, wording, createText, formatDateTime, formatKg } = context;
  const { weighingId, oldKg, newKg, reason, byName, at, fromRevision } = correction;
  const weighing = receipt.weighings.find(({ id }) => id === weighingId);
  const subject = weighing ? `${wording.bin} ${weighing.seq} · ${wording.net}` : wording.voidEntry;
  const changes = weighing ? describeChangedValues(context, correction) : [];
  const columns = [
    createStack([
      createText(`${wording.revision} ${fromRevision + 1}`, TEXT_STYLES.bold),
      createText(formatDateTime(at), TEXT_STYLES.label),
    ]),
    createStack([
      createText(`${subject}: ${formatKg(oldKg)} → ${formatKg(newKg)}`, TEXT_STYLES.bold),
      ...changes.map((change) => createText(change, TEXT_STYLES.label)),
    ]),
    createStack([createText(reason), createText(byName, TEXT_STYLES.label)]),
  ];
  return createBox(createRow(columns, [2, 4, 5]), {
    paddingX: 0,
    paddingY: 4,
    ruleColor: COLORS.divider,
  });
};

/**
 * @param {Context} context
 * @returns {Section} The correction log, oldest entry first.
 */
export const createCorrectionSection = (context) => ({
  heading: context.createText(context.wording.corrections, TEXT_STYLES.heading),
  rows: context.receipt.corrections.map((correction) => createLogEntry(context, correction)),
});

/**
 * @param {Context} context
 * @returns {Section} The banner of a void receipt; no rows for any other.
 */
export const createVoidSection = ({ receipt, wording, createText }) => {
  if (!receipt.isVoid) return { rows: [] };
  const style = { color: COLORS.danger, align: 'center' };
  const notice = createStack([
    createText(wording.void, { ...TEXT_STYLES.title, ...style }),
    createText(wording.voidNotice, style),
  ]);
  return {
    rows: [createBox(notice, { paddingX: 10, paddingY: 6, backgroundColor: COLORS.dangerSurface })],
  };
};
