// A tidy platform-scale indicator in front of olive crates, for photos that people will look at.
import { createCanvas } from '@napi-rs/canvas';

import { BLACK, WHITE, formatColor, mixColors } from './color.mjs';
import { fillPolygons } from './device.mjs';
import { createDisc } from './glyphs.mjs';
import { layOutRow } from './row.mjs';

const CELL_COUNT = 6;
const GLYPH_STYLE = {
  width: 0.53,
  thickness: 0.115,
  barThickness: 0.115,
  spacing: 0.26,
  slant: 0.1,
  gap: 0.014,
  chamfer: 0.9,
  cornerRatio: 0.45,
  waistNotch: 0.45,
  middle: 0.5,
  joint: 'mitre',
  variants: {},
  pointSize: 0.14,
  pointShape: 'disc',
  pointPosition: 0.5,
  pointDrop: 0.02,
  pointSpacing: 0,
  fractionScale: 1,
};
const DISPLAYS = [
  { windowColor: [34, 8, 10], inkColor: [255, 72, 52], isEmissive: true },
  { windowColor: [8, 24, 18], inkColor: [84, 250, 150], isEmissive: true },
  { windowColor: [186, 212, 128], inkColor: [24, 34, 22], isEmissive: false },
];
const PANEL_COLORS = [
  [28, 48, 78],
  [38, 42, 48],
  [30, 66, 62],
];
const CRATE_COLORS = [
  [168, 52, 40],
  [46, 104, 70],
  [196, 150, 48],
  [48, 86, 140],
];
const OLIVE_COLORS = [
  [112, 128, 48],
  [140, 150, 62],
  [74, 84, 36],
  [58, 38, 52],
];
const STEEL = [196, 200, 204];

const fillPanel = (context, color, [left, top, width, height], radius) => {
  const gradient = context.createLinearGradient(left, top, left + width * 0.15, top + height);
  gradient.addColorStop(0, formatColor(mixColors(color, WHITE, 0.06)));
  gradient.addColorStop(1, formatColor(mixColors(color, BLACK, 0.18)));
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(left, top, width, height, radius);
  context.fill();
};

const printText = (context, text, { x, y, size, align = 'center' }) => {
  context.save();
  context.translate(x, y);
  context.scale(size / 32, size / 32);
  context.font = 'bold 32px "Liberation Sans", Arial, "DejaVu Sans", sans-serif';
  context.textAlign = align;
  context.fillStyle = formatColor(WHITE, 0.88);
  context.fillText(text, 0, 0);
  context.restore();
};

const drawCrate = ({ context, random }, x, y) => {
  for (let index = 0; index < 70; index += 1) {
    const olive = createDisc(x + random.uniform(3, 59), y + random.uniform(2, 10), 2);
    fillPolygons(context, [olive], formatColor(random.pick(OLIVE_COLORS)));
  }
  const color = random.pick(CRATE_COLORS);
  fillPanel(context, color, [x + 1, y + 10, 60, 23], 2);
  fillPanel(context, mixColors(color, WHITE, 0.15), [x, y + 9, 62, 4], 1);
  fillPanel(context, mixColors(color, BLACK, 0.65), [x + 22, y + 16, 18, 4], 2);
};

/**
 * Draws stacked crates against a wall. They are drawn small and enlarged, to look out of focus.
 * @param {import('./clutter.mjs').Stage} stage
 * @param {{ width: number, height: number }} size
 */
export const drawYard = ({ context, random }, { width, height }) => {
  const canvas = createCanvas(200, 150);
  const yardContext = canvas.getContext('2d');
  fillPanel(yardContext, [206, 194, 170], [0, 0, canvas.width, canvas.height], 0);
  for (let x = random.uniform(-50, -10); x < canvas.width; x += 65) {
    const stackTop = random.uniform(-20, 60);
    for (let y = 120; y > stackTop; y -= 30) drawCrate({ context: yardContext, random }, x, y);
  }
  context.drawImage(canvas, 0, 0, width, height);
};

const drawDigits = (context, { inkColor, isEmissive }, displayText) => {
  const blankCellCount = CELL_COUNT - displayText.replace(/[.:]/g, '').length;
  if (blankCellCount < 0) {
    throw new RangeError(`displayText must fit ${CELL_COUNT} cells, received "${displayText}"`);
  }
  const { shapes, width } = layOutRow(GLYPH_STYLE, displayText, blankCellCount);
  context.save();
  context.translate(2.05 - width / 2, 0);
  fillPolygons(
    context,
    shapes.map(({ polygon }) => polygon),
    formatColor(inkColor, 0.05),
  );
  context.shadowColor = formatColor(inkColor, isEmissive ? 0.9 : 0.3);
  context.shadowBlur = isEmissive ? 18 : 4;
  fillPolygons(
    context,
    shapes.filter(({ isLit }) => isLit).map(({ polygon }) => polygon),
    formatColor(inkColor),
  );
  context.restore();
};

/**
 * Draws the indicator in row units, with its display at the origin.
 * @param {import('./clutter.mjs').Stage} stage
 * @param {string} displayText
 */
export const drawIndicator = ({ context, random }, displayText) => {
  const display = random.pick(DISPLAYS);
  const panelColor = random.pick(PANEL_COLORS);

  fillPanel(context, mixColors(STEEL, BLACK, 0.25), [-0.4, 2, 0.8, 3], 0);
  fillPanel(context, mixColors(STEEL, BLACK, 0.5), [-3.52, -1.7, 7.12, 4.62], 0.36);
  fillPanel(context, STEEL, [-3.55, -1.8, 7.1, 4.6], 0.34);
  fillPanel(context, panelColor, [-3.33, -1.58, 6.66, 4.16], 0.2);
  fillPanel(context, [10, 10, 12], [-3.08, -0.93, 5.62, 1.86], 0.12);
  fillPanel(context, display.windowColor, [-3, -0.85, 5.46, 1.7], 0.07);
  drawDigits(context, display, displayText);

  printText(context, 'PLATFORM SCALE', { x: -3.05, y: -1.15, size: 0.23, align: 'left' });
  printText(context, 'Max 5000 kg', { x: 3.05, y: -1.15, size: 0.19, align: 'right' });
  printText(context, 'kg', { x: 2.92, y: 0.5, size: 0.4 });
  ['STABLE', 'ZERO', 'NET'].forEach((caption, index) => {
    const x = -2.9 + index * 1.3;
    fillPolygons(context, [createDisc(x, 1.22, 0.065)], index === 0 ? '#5cf08a' : '#14181c');
    printText(context, caption, { x: x + 0.15, y: 1.28, size: 0.16, align: 'left' });
  });
  ['ZERO', 'TARE', 'HOLD', 'PRINT', 'ON/OFF'].forEach((caption, index) => {
    const left = -3.05 + index * 1.25;
    const keyColor = caption === 'ON/OFF' ? [190, 54, 44] : mixColors(panelColor, WHITE, 0.22);
    fillPanel(context, keyColor, [left, 1.6, 1.1, 0.7], 0.14);
    printText(context, caption, { x: left + 0.55, y: 2.02, size: 0.2 });
  });
};
