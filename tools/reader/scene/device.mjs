// Draws a device in row units: the main row is 1 high and centred on the origin.
import { Path2D } from '@napi-rs/canvas';

import { pickAppearance } from './appearance.mjs';
import { drawBackground, drawClutter, drawText } from './clutter.mjs';
import { BLACK, WHITE, formatColor, pickColor } from './color.mjs';
import { createDisc, createRectangle, pickGlyphStyle } from './glyphs.mjs';
import { layOutRow, pickDisplayText } from './row.mjs';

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

const placeRow = ({ style, text, blankCellCount, x, y, height, taper }) => {
  const { shapes, width, left } = layOutRow(style, text, blankCellCount);
  const projectPoint = ([pointX, pointY]) => {
    const depth = Math.max(0.6, 1 + (taper * pointX) / Math.max(width, 3));
    return [x + (pointX * height) / depth, y + (pointY * height) / depth];
  };
  return {
    text,
    x,
    y,
    height,
    width: width * height,
    left: projectPoint([left, 0])[0],
    right: projectPoint([width / 2, 0])[0],
    shapes: shapes.map((shape) => ({ ...shape, polygon: shape.polygon.map(projectPoint) })),
  };
};

/**
 * Picks a device: its appearance, its rows (the main row first) and the window around them.
 * @param {import('./random.mjs').Random} random
 * @returns {object}
 */
export const pickDevice = (random) => {
  const style = pickGlyphStyle(random);
  const taper = random.normal(0.09);
  const blankCellCount = random.pick([0, 0, 1, 2, 3]);
  const rows = [
    placeRow({
      style,
      taper,
      blankCellCount,
      text: pickDisplayText(random),
      x: 0,
      y: 0,
      height: 1,
    }),
  ];
  if (random.chance(0.18)) {
    const height = random.uniform(0.35, 1);
    const y = random.pick([1, 1, -1]) * (0.5 + height / 2 + random.logUniform(0.18, 0.9));
    rows.push(
      placeRow({
        style,
        taper,
        blankCellCount: 0,
        text: pickDisplayText(random),
        x: random.normal(0.5),
        y,
        height,
      }),
    );
  }
  const bounds = {
    left: Math.min(...rows.map((row) => row.left)) - random.logUniform(0.12, 1.6),
    right: Math.max(...rows.map((row) => row.right)) + random.logUniform(0.1, 1.5),
    top: Math.min(...rows.map((row) => row.y - row.height / 2)) - random.logUniform(0.05, 0.8),
    bottom:
      Math.max(...rows.map((row) => row.y + row.height / 2)) +
      Math.max(0, style.pointDrop) +
      random.logUniform(0.05, 0.8),
  };
  return { appearance: pickAppearance(random), rows, bounds, isOn: true };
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

const drawWindow = ({ context, random }, { appearance, bounds }, outline) => {
  for (let bezelIndex = random.integer(0, 2); bezelIndex > 0; bezelIndex -= 1) {
    context.strokeStyle = formatColor(random.chance(0.4) ? BLACK : pickColor(random));
    context.lineWidth = bezelIndex * random.uniform(0.06, 0.35);
    context.stroke(outline);
  }
  context.fillStyle = formatColor(appearance.windowColor);
  context.fill(outline);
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
  const { emission, inkColor, segmentShadow, unlitAlpha, unlitColor } = appearance;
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

  const litShapes = shapes.filter((shape) => shape.isLit);
  if (segmentShadow) {
    const polygons = litShapes.map(({ polygon }) =>
      polygon.map(([x, y]) => [x + segmentShadow.x, y + segmentShadow.y]),
    );
    fillPolygons(context, polygons, formatColor(inkColor, segmentShadow.alpha));
  }
  const [litContext, litColor] = emission ? [emissionContext, WHITE] : [context, inkColor];
  const unevenness = random.logUniform(0.03, 0.4);
  const barAlpha = random.chance(0.2) ? random.uniform(0.65, 1) : 1;
  litShapes.forEach(({ polygon, isBar }) => {
    const alpha = (isBar ? barAlpha : 1) * (1 - random.uniform(0, unevenness));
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
