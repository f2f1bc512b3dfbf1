// Draws a device in row units: the main row is 1 high and centred on the origin.
import { Path2D } from '@napi-rs/canvas';

import { drawBackground, drawClutter, drawText } from './clutter.mjs';
import { BLACK, WHITE, formatColor, mixColors, pickColor } from './color.mjs';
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

/**
 * Fills polygons as one path.
 * @param {import('@napi-rs/canvas').SKRSContext2D} context
 * @param {import('./glyphs.mjs').Polygon[]} polygons
 * @param {string} fillStyle
 */
export const fillPolygons = (context, polygons, fillStyle) => {
  context.fillStyle = fillStyle;
  context.beginPath();
  polygons.forEach(([start, ...points]) => {
    context.moveTo(start[0], start[1]);
    points.forEach(([x, y]) => context.lineTo(x, y));
  });
  context.fill();
};

const drawHousing = (stage, { left, right, top, bottom }) => {
  const { context, random } = stage;
  const margin = random.logUniform(0.4, 5);
  const rectangle = [
    left - margin,
    top - margin,
    right - left + 2 * margin,
    bottom - top + 2 * margin + random.uniform(0, 3),
  ];
  context.fillStyle = formatColor(pickColor(random), random.uniform(0.8, 1));
  context.beginPath();
  context.roundRect(...rectangle, random.uniform(0, 0.8));
  context.fill();
  if (random.chance(0.3))
    drawClutter(stage, {
      x: random.normal(1),
      y: bottom + random.uniform(0.7, 1.5),
      size: random.uniform(0.4, 1.1),
    });
  context.fillStyle = formatColor(random.pick([BLACK, WHITE, pickColor(random)]));
  const size = random.logUniform(0.2, 0.8);
  if (random.chance(0.5)) drawText(stage, { x: random.uniform(left, 0), y: top - 0.2, size });
  if (random.chance(0.5))
    drawText(stage, { x: random.uniform(left, 0), y: bottom + 0.2 + size, size });
  if (random.chance(0.3))
    drawText(stage, { x: right + 0.2, y: random.uniform(-0.3, 0.5), size: size * 0.6 });
};

// A backlight that leaks, or a bezel that glints, at one side of the window resembles a 1.
const drawEdgeLight = ({ context, random }, { left, right, top, bottom }) => {
  const color = mixColors(
    random.pick([WHITE, [40, 130, 255]]),
    pickColor(random),
    random.uniform(0, 0.7),
  );
  context.save();
  context.beginPath();
  context.rect(left, top, right - left, bottom - top);
  context.clip();
  context.translate(random.pick([left, right]), random.normal(0.25));
  context.scale(random.logUniform(0.04, 0.3), random.logUniform(0.4, 1.5));
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, formatColor(color, random.uniform(0.5, 1)));
  gradient.addColorStop(1, formatColor(color, 0));
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
};

const drawWindow = ({ context, random }, { appearance, bounds }, outline) => {
  for (let bezelIndex = random.integer(0, 2); bezelIndex > 0; bezelIndex -= 1) {
    context.strokeStyle = formatColor(random.chance(0.4) ? BLACK : pickColor(random));
    context.lineWidth = bezelIndex * random.uniform(0.06, 0.35);
    context.stroke(outline);
  }
  context.fillStyle = formatColor(appearance.windowColor);
  context.fill(outline);
  if (random.chance(0.16)) drawEdgeLight({ context, random }, bounds);
  if (random.chance(0.5)) {
    const depth = random.logUniform(0.15, 1.5);
    const shadow = context.createLinearGradient(
      ...random.pick([
        [0, bounds.top, 0, bounds.top + depth],
        [0, bounds.top, 0, bounds.top + depth],
        [bounds.left, 0, bounds.left + depth, 0],
        [bounds.right, 0, bounds.right - depth, 0],
      ]),
    );
    shadow.addColorStop(random.uniform(0, 0.8), formatColor(BLACK, random.uniform(0.15, 0.6)));
    shadow.addColorStop(1, formatColor(BLACK, 0));
    return shadow;
  }
  return null;
};

// Status marks lie near the digits, but never where a decimal point or a minus would be.
const pickStatusMarks = (random, row) =>
  Array.from({ length: random.pick([0, 0, 1, 2, 3]) }, () => {
    const radius = random.uniform(0.05, 0.13);
    const [x, y] = random.pick([
      [random.uniform(row.left, row.right), random.uniform(0.72, 0.95) + radius],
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

const drawLegends = (stage, { appearance, rows: [row] }) => {
  const { context, random } = stage;
  context.fillStyle = formatColor(appearance.inkColor);
  if (random.chance(0.45)) {
    const size = random.uniform(0.2, 0.5);
    drawText(stage, {
      text: random.pick(UNITS),
      x: row.right + random.uniform(0.12, 0.5),
      y: random.pick([0.5, random.uniform(size - 0.5, 0.5)]),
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

const drawSegments = ({ context, emissionContext, random }, { appearance, rows, isOn }) => {
  const { emission, inkColor, doubleImage, unlitAlpha, unlitColor } = appearance;
  const shapes = rows.flatMap((row) => row.shapes);
  if (unlitAlpha > 0) {
    const alpha = isOn ? unlitAlpha : Math.min(unlitAlpha, 0.08);
    fillPolygons(
      context,
      shapes.map((shape) => shape.polygon),
      formatColor(unlitColor, alpha),
    );
  }
  if (!isOn) return;

  // Light from the segments scatters into the unlit points of an LED.
  if (emission && unlitAlpha > 0 && random.chance(0.35)) {
    const points = shapes.filter((shape) => shape.isPoint).map((shape) => shape.polygon);
    fillPolygons(emissionContext, points, formatColor(WHITE, random.uniform(0.05, 0.2)));
  }

  const litShapes = shapes.filter((shape) => shape.isLit);
  const [litContext, litColor] = emission ? [emissionContext, WHITE] : [context, inkColor];
  if (doubleImage) {
    const polygons = litShapes.map(({ polygon }) =>
      polygon.map(([x, y]) => [x + doubleImage.x, y + doubleImage.y]),
    );
    fillPolygons(litContext, polygons, formatColor(litColor, doubleImage.alpha));
  }
  const unevenness = random.logUniform(0.03, 0.4);
  const barAlpha = random.chance(0.2) ? random.uniform(0.65, 1) : 1;
  // A short exposure catches the cells of a multiplexed LED at different brightness.
  const flicker = emission && unlitAlpha < 0.1 && random.chance(0.15) ? 0.55 : 0;
  const cellAlphas = Array.from({ length: 4 }, () => 1 - random.uniform(0, flicker));
  litShapes.forEach(({ polygon, isBar, cellIndex }) => {
    const alpha =
      cellAlphas[cellIndex % cellAlphas.length] *
      (isBar ? barAlpha : 1) *
      (1 - random.uniform(0, unevenness));
    fillPolygons(litContext, [polygon], formatColor(litColor, alpha));
  });
  fillPolygons(litContext, pickStatusMarks(random, rows[0]), formatColor(litColor));
};

/**
 * Draws the device's surfaces on `stage.context` and its light sources on `stage.emissionContext`.
 * @param {import('./clutter.mjs').Stage} stage
 * @param {object} device
 */
export const drawDevice = (stage, device) => {
  const { context, random } = stage;
  const { left, right, top, bottom } = device.bounds;
  const rectangle = [left, top, right - left, bottom - top];
  const outline = new Path2D();
  outline.roundRect(...rectangle, random.logUniform(0.02, 0.25));

  drawHousing(stage, device.bounds);
  const bezelShadow = drawWindow(stage, device, outline);
  drawSegments(stage, device);
  context.save();
  context.clip(outline);
  drawLegends(stage, device);
  if (bezelShadow) {
    context.fillStyle = bezelShadow;
    context.fillRect(...rectangle);
  }
  if (random.chance(0.4)) {
    context.globalAlpha = random.uniform(0.05, 0.4);
    context.globalCompositeOperation = 'screen';
    drawBackground(stage, rectangle);
  }
  context.restore();
};
