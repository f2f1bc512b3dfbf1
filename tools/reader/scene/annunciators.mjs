// The symbols that a display shows around its digits, in row units.
import { drawText } from './clutter.mjs';
import { formatColor } from './color.mjs';
import { createDisc, createRectangle } from './glyphs.mjs';

const UNITS = [
  'kg',
  'kg',
  'kg',
  'Kg',
  'KG',
  'g',
  'g',
  'lb',
  't',
  'oz',
  'pcs',
  'V',
  '°C',
  '%',
  'kWh',
];
const ANNUNCIATORS = [
  'NET',
  'ZERO',
  '>0<',
  'TARE',
  'AUTO',
  'HOLD',
  'kg',
  'g',
  'G',
  '~',
  'o',
  'B/G',
];

// Lamps and arrows lie near the digits, but never where a decimal point or a minus would be.
const pickLamps = (random, row) =>
  Array.from({ length: random.pick([0, 0, 1, 2, 3]) }, () => {
    const radius = random.uniform(0.05, 0.13);
    const [x, y] = random.pick([
      [random.uniform(row.left, row.right), random.uniform(0.68, 0.9) + radius],
      [random.uniform(row.left, row.right), -random.uniform(0.58, 0.85) - radius],
      [row.right + random.uniform(0.3, 0.7), random.uniform(-0.5, 0.5)],
      [row.left - random.uniform(0.3, 0.8), random.pick([-1, 1]) * random.uniform(0.2, 0.5)],
    ]);
    return random.pick([
      createDisc(x, y, radius),
      createDisc(x, y, radius),
      [
        [x - radius * 1.4, y - radius * 1.6],
        [x + radius * 1.4, y - radius * 1.6],
        [x, y + radius * 0.4],
      ],
      createRectangle(x - radius * 2, y - radius, x + radius * 2, y),
    ]);
  });

const pickBarGraph = (random, row) => {
  const pitch = random.logUniform(0.08, 0.3);
  const top = random.pick([random.uniform(0.66, 0.8), -random.uniform(0.72, 0.85)]);
  return Array.from({ length: random.integer(4, 20) }, (_, index) =>
    createRectangle(row.left + index * pitch, top, row.left + (index + 0.6) * pitch, top + 0.13),
  );
};

const pickBattery = (random, row) => {
  const left = random.pick([
    row.left - random.uniform(0.55, 0.9),
    row.right + random.uniform(0.15, 0.4),
  ]);
  const top = random.pick([-0.5, 0.28]);
  return [
    createRectangle(left, top, left + 0.4, top + 0.03),
    createRectangle(left, top + 0.19, left + 0.4, top + 0.22),
    ...[0, 0.11, 0.22, 0.35].map((offset) =>
      createRectangle(left + offset, top, left + offset + 0.06, top + 0.22),
    ),
  ];
};

/**
 * Picks the lit shapes that are not digits.
 * @param {import('./random.mjs').Random} random
 * @param {object} row
 * @returns {import('./glyphs.mjs').Polygon[]}
 */
export const pickStatusMarks = (random, row) => [
  ...pickLamps(random, row),
  ...(random.chance(0.06) ? pickBarGraph(random, row) : []),
  ...(random.chance(0.08) ? pickBattery(random, row) : []),
];

/**
 * Prints the unit and the status words.
 * @param {import('./clutter.mjs').Stage} stage
 * @param {object} device
 */
export const drawLegends = (stage, { appearance, rows: [row] }) => {
  const { context, random } = stage;
  context.fillStyle = formatColor(appearance.inkColor);
  if (random.chance(0.45)) {
    const size = random.uniform(0.2, 0.55);
    drawText(stage, {
      text: random.pick(UNITS),
      x: row.right + random.uniform(0.12, 0.5),
      y: random.pick([0.5, 0.55, size - 0.5, random.uniform(size - 0.5, 0.5)]),
      size,
    });
  }
  for (let count = random.pick([0, 0, 1, 3]); count > 0; count -= 1) {
    const size = random.uniform(0.12, 0.25);
    const [x, y] = random.pick([
      [random.uniform(row.left, row.right), -random.uniform(0.6, 0.75)],
      [random.uniform(row.left, row.right), random.uniform(0.65, 0.8) + size],
      [row.left - size * 4 - 0.1, random.uniform(-0.3, 0.5)],
    ]);
    drawText(stage, { text: random.pick(ANNUNCIATORS), x, y, size });
  }
};
