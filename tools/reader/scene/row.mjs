import { createDots } from './dotMatrix.mjs';
import { createDisc, createPoint, createSegments } from './glyphs.mjs';

const STATUS_TEXTS = [
  'Err',
  'Err 1',
  'Err03',
  'Error',
  'E-02',
  'E4',
  'EEEE',
  '0L',
  '-0L-',
  '0.L',
  '0uEr',
  'FULL',
  'Lo',
  'L0',
  'H1',
  'CAL',
  '0FF',
  'tArE',
  'HoLd',
  '-----',
  '---',
  '____',
  '^^^^',
  'UndEr',
  'P-0n',
  'nnnnn',
  '--0F--',
  'c 12',
];

/**
 * Picks what a display shows: usually a number, sometimes a status text or a time of day.
 * @param {import('./random.mjs').Random} random
 * @returns {string}
 */
export const pickDisplayText = (random) => {
  if (random.chance(0.035)) return random.pick(STATUS_TEXTS);
  if (random.chance(0.01)) return `${random.integer(0, 23)}:${random.integer(10, 59)}`;
  const digitCount = random.chance(0.6)
    ? random.integer(3, 5)
    : random.pick([1, 2, 2, 3, 3, 4, 6, 6, 6, 7]);
  const digits = Array.from({ length: digitCount }, () => random.pick('001123456789'));
  if (random.chance(0.05)) digits.fill('0', 0, random.integer(1, digitCount));
  if (random.chance(0.06)) digits.fill('0', random.integer(1, digitCount));
  if (digitCount > 1 && random.chance(0.64)) {
    digits.splice(-Math.min(digitCount - 1, random.pick([1, 1, 1, 1, 2, 2, 2, 3, 3, 4])), 0, '.');
  } else if (random.chance(0.06)) {
    digits.push('.');
  }
  const sign = digitCount <= 4 ? random.pick(['-', '-', '-', '- ', '-  ']) : '-';
  return (random.chance(0.08) ? sign : '') + digits.join('');
};

/**
 * Lays out a row of unit height whose lit cells are centred on the origin.
 * @param {object} style
 * @param {string} text
 * @param {number} blankCellCount Unlit cells before the text.
 * @returns {{ shapes: object[], width: number, left: number }} `left` includes the unlit cells.
 */
export const layOutRow = (style, text, blankCellCount) => {
  const cells = `${' '.repeat(blankCellCount)}${text}`.match(/[^.:][.:]?/g);
  const pointIndex = cells.findIndex((cell) => cell[1] === '.');
  const blankWidth = blankCellCount * (style.width + style.spacing);
  let cursor = -blankWidth;
  let width = 0;

  const shapes = cells.flatMap(([character, separator], cellIndex) => {
    const isReduced =
      pointIndex >= 0 &&
      cellIndex > pointIndex &&
      (cells.length - pointIndex <= 3 || cellIndex === cells.length - 1);
    const scale = isReduced ? style.fractionScale : 1;
    const spacing = style.spacing + ({ '.': style.pointSpacing, ':': 0.15 }[separator] ?? 0);
    const separators =
      separator === ':'
        ? [0.3, 0.7].map((y) => createDisc(style.width + spacing / 2, y, style.pointSize / 2))
        : [createPoint(style, spacing)];
    // Many LCDs have a short dedicated minus instead of a full cell.
    const isShortSign = style.hasShortSign && character === '-' && /^-[ \d]/.test(text);
    const scaleX = isShortSign ? 0.65 : scale;
    const baseline = isReduced && style.isFractionRaised ? scale - 0.5 : 0.5;
    const left = cursor;
    width = left + style.width * scaleX;
    cursor = width + spacing * (isShortSign ? 0.2 : scale);
    return [
      ...(style.isDotMatrix ? createDots : createSegments)(style, character),
      ...separators.map((polygon) => ({ polygon, isLit: Boolean(separator), isPoint: true })),
    ]
      .filter((shape) => shape.isLit || !isShortSign)
      .map((shape) => ({
        ...shape,
        cellIndex,
        polygon: shape.polygon.map(([x, y]) => [left + x * scaleX, baseline - (1 - y) * scale]),
      }));
  });

  return {
    width,
    left: -width / 2 - blankWidth,
    shapes: shapes.map((shape) => ({
      ...shape,
      polygon: shape.polygon.map(([x, y]) => [x - width / 2 - y * style.slant, y]),
    })),
  };
};
