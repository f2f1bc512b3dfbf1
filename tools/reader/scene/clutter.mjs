// Everything in a scene that the reader must ignore.
import { GlobalFonts } from '@napi-rs/canvas';

import { BLACK, WHITE, formatColor, mixColors, pickColor } from './color.mjs';

/**
 * @typedef {object} Stage
 * @property {import('@napi-rs/canvas').SKRSContext2D} context
 * @property {import('./random.mjs').Random} random
 * @property {import('@napi-rs/canvas').Image[]} backgrounds
 */

const FONT_FAMILIES = GlobalFonts.families.map(({ family }) => family).sort();
const CAPTIONS = [
  'Max 1500 kg',
  'Min 10 kg',
  'e=d=0.5 kg',
  'MAX. 3000g d=1g',
  'ZERO',
  'TARE',
  'NET',
  'GROSS',
  'STABLE',
  'HOLD',
  'WEIGHT',
  'UNIT PRICE',
  'TOTAL',
  'ON/OFF',
  'PRINT',
  'MODE',
  'ΒΑΡΟΣ',
  'ΑΠΟΒΑΡΟ',
  'CLASS III',
  '230V 50Hz',
  'DIGITAL SCALE',
  'INDICATOR',
  'Made in EU',
];

const pickCaption = (random) => {
  if (random.chance(0.4)) return random.pick(CAPTIONS);
  if (random.chance(0.45)) {
    return (
      random.logUniform(1, 9999).toFixed(random.integer(0, 2)) +
      random.pick(['', '', ' kg', 'g', ' mm'])
    );
  }
  const characters = random.pick([
    'ABCDEEFGHIIKLLMNOOPRSSTUVWXZ',
    'abcdeefghiiklmnoopqrstuy  ',
    'ABEHKLSX-0123456789',
  ]);
  return Array.from({ length: random.integer(2, 10) }, () => random.pick(characters)).join('');
};

/**
 * Prints text in the current fill style, with its baseline starting at x, y.
 * @param {Stage} stage
 * @param {{ x: number, y: number, size: number, text?: string }} options
 */
export const drawText = ({ context, random }, { x, y, size, text = pickCaption(random) }) => {
  context.save();
  context.translate(x, y);
  context.scale((size / 20) * random.uniform(0.8, 1.15), size / 20);
  context.font = `${random.pick(['', 'bold '])}28px "${random.pick(FONT_FAMILIES)}"`;
  context.fillText(text, 0, 0);
  context.restore();
};

/**
 * Covers a rectangle with a random part of a background photo.
 * @param {Stage} stage
 * @param {number[]} rectangle Left, top, width and height.
 */
export const drawBackground = ({ context, random, backgrounds }, rectangle) => {
  const image = random.pick(backgrounds);
  const width = image.width * random.logUniform(0.15, 1);
  const height = Math.min(image.height, width * random.uniform(0.3, 0.9));
  const left = random.uniform(0, image.width - width);
  const top = random.uniform(0, image.height - height);
  context.drawImage(image, left, top, width, height, ...rectangle);
};

const drawLabel = (stage) => {
  const { context, random } = stage;
  const lineCount = random.integer(1, 3);
  if (random.chance(0.5))
    context.fillRect(-3.4, -0.9, random.uniform(6, 10), lineCount * 1.5 + 0.4);
  context.fillStyle = formatColor(random.pick([BLACK, WHITE, pickColor(random)]));
  for (let line = 0; line < lineCount; line += 1) {
    drawText(stage, { x: random.uniform(-3, -1.5), y: 0.5 + line * 1.5, size: 1 });
  }
};

const drawKeypad = (stage) => {
  const { context, random } = stage;
  const keyColor = pickColor(random);
  const keyWidth = random.uniform(1, 1.7);
  const radius = random.pick([0, 0.15, 0.5]);
  const columnCount = random.integer(3, 5);
  const keyCount = columnCount * random.integer(1, 3);
  for (let index = 0; index < keyCount; index += 1) {
    const x = ((index % columnCount) - columnCount / 2) * (keyWidth + 0.25);
    const y = Math.floor(index / columnCount) * 1.25 - 0.5;
    context.fillStyle = formatColor(keyColor);
    context.beginPath();
    context.roundRect(x, y, keyWidth, 1, radius);
    context.fill();
    context.stroke();
    context.fillStyle = formatColor(keyColor[1] > 120 ? BLACK : WHITE);
    drawText(stage, {
      x: x + keyWidth * 0.3,
      y: y + 0.75,
      size: 0.5,
      text: random.pick('0123456789CTM+<'),
    });
  }
};

const drawLamps = ({ context, random }) => {
  const pitch = random.uniform(1, 2.5);
  const lampCount = random.integer(1, 6);
  const color = random.pick([
    [255, 20, 20],
    [255, 20, 20],
    [30, 255, 80],
    [255, 170, 20],
    [60, 110, 255],
    WHITE,
  ]);
  for (let index = 0; index < lampCount; index += 1) {
    const x = (index - (lampCount - 1) / 2) * pitch;
    const gradient = context.createRadialGradient(x, 0, 0, x, 0, 0.8);
    gradient.addColorStop(0.25, formatColor(mixColors(color, [255, 255, 170], random.uniform())));
    gradient.addColorStop(0.5, formatColor(color));
    gradient.addColorStop(random.uniform(0.55, 1), formatColor(color, 0));
    context.fillStyle = gradient;
    context.fillRect(x - 1, -1, 2, 2);
  }
};

const drawStripes = ({ context, random }) => {
  const pitch = random.logUniform(0.07, 1);
  const length = random.logUniform(0.9, 6);
  const stripeCount = random.integer(length < 1.6 ? 8 : 2, 30);
  const irregularity = random.pick([0, 0.35]);
  if (random.chance(0.35)) context.rotate(Math.PI / 2);
  for (let index = 0; index < stripeCount; index += 1) {
    const width = pitch * (0.5 + random.uniform(-irregularity, irregularity));
    context.fillRect((index - stripeCount / 2) * pitch, -length / 2, width, length);
  }
};

const drawMatrixCode = ({ context, random }) => {
  const size = random.uniform(0.08, 0.25);
  context.fillStyle = formatColor(WHITE, 0.8);
  context.fillRect(-8 * size, -8 * size, 16 * size, 16 * size);
  context.fillStyle = formatColor(BLACK, 0.85);
  for (let index = 0; index < 90; index += 1) {
    context.fillRect(random.integer(-6, 5) * size, random.integer(-6, 5) * size, size, size);
  }
};

const drawCable = ({ context, random }) => {
  context.beginPath();
  context.moveTo(random.normal(4), random.normal(4));
  context.bezierCurveTo(...Array.from({ length: 6 }, () => random.normal(3)));
  context.stroke();
};

const drawGrid = ({ context, random }) => {
  const width = random.logUniform(0.8, 5);
  const height = random.logUniform(0.6, 3);
  const columnCount = random.integer(1, 4);
  const cellCount = columnCount * random.integer(1, 4);
  for (let index = 0; index < cellCount; index += 1) {
    const x = ((index % columnCount) - columnCount / 2) * width;
    context.strokeRect(x, (Math.floor(index / columnCount) - 0.5) * height, width, height);
  }
};

const drawCylinders = ({ context, random }) => {
  const color = pickColor(random);
  const width = random.logUniform(0.4, 3);
  const cylinderCount = random.integer(1, 6);
  for (let index = 0; index < cylinderCount; index += 1) {
    const x = (index - cylinderCount / 2) * width * 1.1;
    const height = random.uniform(1.5, 5);
    const gradient = context.createLinearGradient(x, 0, x + width, 0);
    [0, 0.4, 1].forEach((offset) =>
      gradient.addColorStop(offset, formatColor(mixColors(color, BLACK, random.uniform(0, 0.6)))),
    );
    context.fillStyle = gradient;
    context.fillRect(x, 1 - height, width, height);
  }
};

// A housing with a screen and a button has the outline of a 0 or an 8.
const drawHandsets = ({ context, random }) => {
  const width = random.uniform(0.4, 0.9);
  const colors = [pickColor(random), pickColor(random)];
  const handsetCount = random.integer(1, 3);
  for (let index = 0; index < handsetCount; index += 1) {
    const x = (index - (handsetCount - 1) / 2) * width * 1.8;
    [
      [width, -0.55, 1.1],
      [width * random.uniform(0.5, 0.9), -0.48, random.uniform(0.2, 0.55)],
      [width * random.uniform(0.1, 0.5), random.uniform(0.1, 0.25), random.uniform(0.1, 0.25)],
    ].forEach(([partWidth, top, height], partIndex) => {
      context.fillStyle = formatColor(colors[partIndex] ?? pickColor(random));
      context.beginPath();
      context.roundRect(x - partWidth / 2, top, partWidth, height, random.logUniform(0.01, 0.3));
      context.fill();
    });
  }
};

const drawPrintedNumber = (stage) => {
  const { context, random } = stage;
  const text = random.logUniform(1, 9999).toFixed(random.integer(0, 2));
  context.fillRect(-3.5, -1, 7, 2);
  context.fillStyle = formatColor(random.pick([BLACK, BLACK, WHITE]), random.uniform(0.6, 1));
  drawText(stage, {
    text: text.replace('.', random.pick('.,')) + random.pick(['', ' kg']),
    x: -0.36 * text.length,
    y: 0.5,
    size: 1,
  });
};

const CLUTTER_PAINTERS = [
  drawHandsets,
  drawPrintedNumber,
  drawPrintedNumber,
  drawLabel,
  drawLabel,
  drawLabel,
  drawLabel,
  drawKeypad,
  drawLamps,
  drawStripes,
  drawMatrixCode,
  drawCable,
  drawGrid,
  drawCylinders,
];

/**
 * Draws one random object whose features are about `size` high.
 * @param {Stage} stage
 * @param {{ x: number, y: number, size: number }} placement
 */
export const drawClutter = (stage, { x, y, size }) => {
  const { context, random } = stage;
  context.save();
  context.translate(x, y);
  context.scale(size, size);
  context.rotate(random.normal(0.07));
  context.fillStyle = formatColor(pickColor(random));
  context.strokeStyle = formatColor(pickColor(random));
  context.lineWidth = random.logUniform(0.03, 0.2);
  random.pick(CLUTTER_PAINTERS)(stage);
  context.restore();
};
