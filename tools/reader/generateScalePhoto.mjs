import { createCanvas } from '@napi-rs/canvas';

import { encodeJpeg, exposeImage } from './scene/camera.mjs';
import { drawIndicator, drawYard } from './scene/indicator.mjs';
import { createRandom } from './scene/random.mjs';
import { applyPose } from './scene/renderScene.mjs';

const PHOTO_SIZE = { width: 960, height: 720 };
const STEADY_CAMERA = {
  blurX: 0,
  blurY: 0,
  channelGains: [1.02, 1, 0.97],
  haze: 2,
  noise: 2,
  noiseOffset: 0,
  jpegQuality: 80,
};

/**
 * Generates a clearly legible photo of a platform scale's indicator.
 * @param {object} options
 * @param {string | null} options.displayText Up to six cells, such as '520.0' or 'Err'. Null gives
 *   a photo without a display.
 * @param {number | string} [options.seed] Selects the indicator, the background and the framing.
 * @returns {Promise<Buffer>} A JPEG.
 */
export const generateScalePhoto = async ({ displayText, seed = 0 }) => {
  const random = createRandom(seed);
  const surfaceCanvas = createCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height);
  const context = surfaceCanvas.getContext('2d');

  drawYard({ context, random }, PHOTO_SIZE);
  if (displayText !== null) {
    applyPose(context, {
      x: PHOTO_SIZE.width / 2 + random.uniform(-20, 20),
      y: PHOTO_SIZE.height * 0.43 + random.uniform(-15, 15),
      height: random.uniform(104, 116),
      angle: random.uniform(-0.045, 0.045),
      shear: random.uniform(-0.02, 0.02),
    });
    drawIndicator({ context, random }, displayText);
  }
  return encodeJpeg(exposeImage({ surfaceCanvas }, STEADY_CAMERA), STEADY_CAMERA);
};
