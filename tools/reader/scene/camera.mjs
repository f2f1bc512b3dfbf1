// Turns the drawn layers into what a sensor records. Planes are Float32Arrays that may exceed 255.
import sharp from 'sharp';

import { createRandom } from './random.mjs';

const noiseRandom = createRandom('sensor noise');
const NOISE_TABLE = Float32Array.from({ length: 100003 }, () => noiseRandom.normal(1));

// One pass of a box filter with a fractional radius. The output is transposed, so two calls filter
// both axes.
const filterRows = (plane, width, height, radius) => {
  const output = new Float32Array(plane.length);
  const reach = Math.floor(radius);
  const edgeWeight = radius - reach;
  const scale = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y += 1) {
    const first = y * width;
    const last = first + width - 1;
    let sum = plane[first] * reach;
    for (let x = 0; x <= reach; x += 1) sum += plane[Math.min(first + x, last)];
    let before = plane[first];
    for (let x = 0; x < width; x += 1) {
      const after = plane[Math.min(first + x + reach + 1, last)];
      output[x * height + y] = (sum + edgeWeight * (before + after)) * scale;
      before = plane[Math.max(first + x - reach, first)];
      sum += after - before;
    }
  }
  return output;
};

// The radius at which two box passes have the variance of a Gaussian.
const getBoxRadius = (sigma) => {
  const variance = sigma ** 2 / 2;
  return variance < 2 / 3 ? variance / (2 - 2 * variance) : (Math.sqrt(12 * variance + 1) - 1) / 2;
};

const blurPlane = (plane, { width, height }, sigmaX, sigmaY = sigmaX) => {
  if (Math.max(sigmaX, sigmaY) < 0.3) return plane;
  const filterBothAxes = (input) =>
    filterRows(
      filterRows(input, width, height, getBoxRadius(sigmaX)),
      height,
      width,
      getBoxRadius(sigmaY),
    );
  return filterBothAxes(filterBothAxes(plane));
};

const extractPlane = (rgba, channel) => {
  const plane = new Float32Array(rgba.length / 4);
  for (let index = 0; index < plane.length; index += 1) plane[index] = rgba[index * 4 + channel];
  return plane;
};

const readPixels = (canvas) =>
  canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;

const computeLight = ({ emissionCanvas, emission, digitHeight }, { blurX, blurY }) => {
  const mask = extractPlane(readPixels(emissionCanvas), 3);
  const spread = emission.spread * digitHeight;
  // Overexposure widens a blurred segment, so the lens blur is reduced to keep the digits legible.
  const blurScale = Math.min(1, emission.gain ** -0.25);
  const light = blurPlane(
    mask,
    emissionCanvas,
    Math.max(spread, blurX * blurScale),
    Math.max(spread, blurY * blurScale),
  );
  const bloom = blurPlane(mask, emissionCanvas, emission.bloomSpread * digitHeight);
  for (let index = 0; index < light.length; index += 1) {
    const gain = emission.gain > 1 ? 1 + ((emission.gain - 1) * light[index]) / 255 : emission.gain;
    light[index] = light[index] * gain + bloom[index] * emission.bloomGain;
  }
  return light;
};

/**
 * Picks the faults of one shot.
 * @param {import('./random.mjs').Random} random
 * @param {number} digitHeight In pixels.
 * @returns {object}
 */
export const pickCameraSettings = (random, digitHeight) => {
  const blur = random.chance(0.55)
    ? Math.min(digitHeight, 50) * random.logUniform(0.014, 0.052)
    : 0;
  const exposure = random.chance(0.12) ? random.logUniform(0.1, 0.6) : random.logUniform(0.7, 1.35);
  return {
    blurX: blur * random.logUniform(0.7, 1.3),
    blurY: blur * random.logUniform(0.7, 1.3),
    channelGains: [0, 1, 2].map(() => exposure * (1 + random.normal(0.05))),
    haze: random.chance(0.25) ? random.uniform(0, 60) * exposure : 0,
    noise: random.logUniform(0.7, 9) * Math.min(1, exposure + 0.1),
    noiseOffset: random.integer(0, NOISE_TABLE.length),
    isSharpened: random.chance(0.2),
    jpegQuality: random.chance(0.65) ? random.integer(35, 92) : null,
  };
};

/**
 * Adds the emitted light to the surfaces, then applies blur, exposure, noise and clipping.
 * @param {object} layers `surfaceCanvas`, `digitHeight` and, for a lit display, `emissionCanvas` and `emission`.
 * @param {object} settings See pickCameraSettings.
 * @returns {import('../../../server/src/reading/engine/sampleRegion.js').RgbImage}
 */
export const exposeImage = (layers, settings) => {
  const { width, height } = layers.surfaceCanvas;
  const { blurX, blurY, channelGains, haze, noise, noiseOffset } = settings;
  const rgba = readPixels(layers.surfaceCanvas);
  const light = layers.emission ? computeLight(layers, settings) : new Float32Array(width * height);
  const data = new Uint8ClampedArray(width * height * 3);
  channelGains.forEach((gain, channel) => {
    const surface = blurPlane(extractPlane(rgba, channel), { width, height }, blurX, blurY);
    const response = layers.emission?.response[channel] ?? 0;
    for (let index = 0; index < surface.length; index += 1) {
      const signal = Math.min(280, surface[index] + light[index] * response);
      data[index * 3 + channel] =
        signal * gain + haze + noise * NOISE_TABLE[(noiseOffset + index) % NOISE_TABLE.length];
    }
  });
  return { data, width, height };
};

/**
 * @param {import('../../../server/src/reading/engine/sampleRegion.js').RgbImage} image
 * @param {{ jpegQuality: number, isSharpened?: boolean }} settings
 * @returns {Promise<Buffer>}
 */
export const encodeJpeg = ({ data, width, height }, { jpegQuality, isSharpened }) => {
  const pipeline = sharp(data, { raw: { width, height, channels: 3 } });
  if (isSharpened)
    pipeline.convolve({ width: 3, height: 3, kernel: [-1, -1, -1, -1, 17, -1, -1, -1, -1] });
  return pipeline.jpeg({ quality: jpegQuality }).toBuffer();
};
