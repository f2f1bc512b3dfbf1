import { encodeJpeg } from '../scene/camera.mjs';
import { pickDevice } from '../scene/deviceLayout.mjs';
import { renderScene } from '../scene/renderScene.mjs';

const PHOTO_SIZE = { width: 480, height: 360 };

/**
 * Generates a whole photo with one row, or none, and the number that it shows.
 * @param {import('../scene/random.mjs').Random} random
 * @param {import('@napi-rs/canvas').Image[]} backgrounds
 * @returns {Promise<{ photo: Buffer, expectedValue: number }>} NaN stands for no number.
 */
export const generatePhotoSample = async (random, backgrounds) => {
  const {
    rows: [row],
    ...housing
  } = pickDevice(random);
  const device = random.chance(0.85) ? { ...housing, rows: [row] } : null;
  const pose = {
    x: PHOTO_SIZE.width * random.uniform(0.45, 0.55),
    y: PHOTO_SIZE.height * random.uniform(0.3, 0.7),
    height: random.logUniform(15, PHOTO_SIZE.width / (row.width + 3)),
    angle: random.normal(0.12),
    shear: random.normal(0.06),
  };
  const clutter = Array.from({ length: 8 }, () => ({
    x: random.uniform(0, PHOTO_SIZE.width),
    y: random.uniform(0, PHOTO_SIZE.height),
    size: random.logUniform(8, 60),
  }));
  const image = await renderScene({ random, backgrounds, size: PHOTO_SIZE, pose, clutter, device });
  return {
    photo: await encodeJpeg(image, { jpegQuality: 95 }),
    expectedValue: device ? Number(row.text.replaceAll(' ', '')) : NaN,
  };
};
