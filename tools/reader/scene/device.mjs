// Draws a device in row units: the main row is 1 high and centred on the origin.
import { Path2D } from '@napi-rs/canvas';

import { drawBackground, drawClutter, drawText } from './clutter.mjs';
import { BLACK, WHITE, formatColor, mixColors, pickColor } from './color.mjs';
import { drawLegends, pickStatusMarks } from './annunciators.mjs';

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

// A leak of the backlight or a glint beside the digits resembles a 1.
const drawEdgeLight = ({ context, random }, { bounds, rows: [row] }) => {
  const { left, right, top, bottom } = bounds;
  const besideRow = random.pick([-1, -1, 1]) * (row.width / 2 + random.uniform(0.15, 0.7));
  const color = mixColors(
    random.pick([WHITE, [40, 130, 255]]),
    pickColor(random),
    random.uniform(0, 0.7),
  );
  context.save();
  context.beginPath();
  context.rect(left, top, right - left, bottom - top);
  context.clip();
  context.translate(random.pick([left, right, besideRow, besideRow]), random.normal(0.2));
  context.scale(random.logUniform(0.03, 0.22), random.logUniform(0.4, 1.3));
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, formatColor(color, random.uniform(0.5, 1)));
  gradient.addColorStop(1, formatColor(color, 0));
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
};

const drawWindow = ({ context, random }, { appearance, bounds, rows }, outline) => {
  for (let bezelIndex = random.integer(0, 2); bezelIndex > 0; bezelIndex -= 1) {
    context.strokeStyle = formatColor(random.chance(0.4) ? BLACK : pickColor(random));
    context.lineWidth = bezelIndex * random.uniform(0.06, 0.35);
    context.stroke(outline);
  }
  context.fillStyle = formatColor(appearance.windowColor);
  context.fill(outline);
  if (random.chance(0.16)) drawEdgeLight({ context, random }, { bounds, rows });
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
