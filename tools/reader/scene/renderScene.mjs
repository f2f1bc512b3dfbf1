import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';

import { encodeJpeg, exposeImage, pickCameraSettings } from './camera.mjs';
import { drawBackground, drawClutter } from './clutter.mjs';
import { formatColor, pickColor } from './color.mjs';
import { drawDevice } from './device.mjs';
import { drawLighting } from './lighting.mjs';

/**
 * Sets a context's transform to row units.
 * @param {import('@napi-rs/canvas').SKRSContext2D} context
 * @param {{ x: number, y: number, height: number, angle: number, shear: number }} pose The main row, in pixels.
 */
export const applyPose = (context, { x, y, height, angle, shear }) => {
  context.translate(x, y);
  context.rotate(angle);
  context.transform(height, 0, shear * height, height, 0, 0);
};

/**
 * Renders a training scene: background, clutter, an optional device, lighting and camera faults.
 * @param {object} scene `random`, `backgrounds`, `size`, `pose`, `clutter` placements and `device` or null.
 * @returns {Promise<import('../../../server/src/reading/engine/sampleRegion.js').RgbImage>}
 */
export const renderScene = async ({ random, backgrounds, size, pose, clutter, device }) => {
  const emission = device?.appearance.emission;
  const surfaceCanvas = createCanvas(size.width, size.height);
  const emissionCanvas = emission && createCanvas(size.width, size.height);
  const context = surfaceCanvas.getContext('2d');
  const emissionContext = emissionCanvas?.getContext('2d');
  const stage = { context, emissionContext, random, backgrounds };

  context.fillStyle = formatColor(pickColor(random));
  context.fillRect(0, 0, size.width, size.height);
  if (random.chance(clutter.length > 0 || !device ? 0.8 : 0.2)) {
    context.globalAlpha = Math.min(1, random.uniform(0.1, 1.6));
    drawBackground(stage, [0, 0, size.width, size.height]);
    context.globalAlpha = 1;
  }
  clutter.forEach((placement) => drawClutter(stage, placement));

  applyPose(context, pose);
  if (emissionContext) applyPose(emissionContext, pose);
  if (device) drawDevice(stage, device);
  drawLighting(stage);

  const settings = pickCameraSettings(random, pose.height);
  const image = exposeImage(
    { surfaceCanvas, emissionCanvas, emission, digitHeight: pose.height },
    settings,
  );
  if (!settings.jpegQuality) return image;
  return {
    ...image,
    data: await sharp(await encodeJpeg(image, settings))
      .raw()
      .toBuffer(),
  };
};
