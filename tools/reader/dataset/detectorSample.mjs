import { toImagePoint, toRegionOffset } from '../../../server/src/reading/engine/geometry.js';
import {
  DETECTOR_CHANNEL_COUNT,
  DETECTOR_HEIGHT_RANGE,
  DETECTOR_STRIDE,
  DETECTOR_UNIT,
} from '../../../server/src/reading/engine/modelFormat.js';
import { sampleRegion } from '../../../server/src/reading/engine/sampleRegion.js';
import { pickDevice } from '../scene/deviceLayout.mjs';
import { renderScene } from '../scene/renderScene.mjs';

const TILE_SIZE = { width: 160, height: 96 };
const COLUMN_COUNT = TILE_SIZE.width / DETECTOR_STRIDE;
const CELL_COUNT = COLUMN_COUNT * (TILE_SIZE.height / DETECTOR_STRIDE);
// The score of a cell that is neither clearly on a row nor clearly off it. The loss skips it.
const IGNORED = -1;

const encodeTarget = (rows) => {
  const target = new Float32Array(DETECTOR_CHANNEL_COUNT * CELL_COUNT);
  const minReach = DETECTOR_STRIDE * 0.55;
  rows
    .filter((row) => row.height < DETECTOR_HEIGHT_RANGE.max * 1.4)
    .forEach((row) => {
      const isInRange =
        row.height >= DETECTOR_HEIGHT_RANGE.min && row.height <= DETECTOR_HEIGHT_RANGE.max;
      for (let cell = 0; cell < CELL_COUNT; cell += 1) {
        const { along, across } = toRegionOffset(row, {
          x: ((cell % COLUMN_COUNT) + 0.5) * DETECTOR_STRIDE,
          y: (Math.floor(cell / COLUMN_COUNT) + 0.5) * DETECTOR_STRIDE,
        });
        const isWithin = (halfWidth, halfHeight) =>
          Math.abs(along) < Math.max(halfWidth, minReach) &&
          Math.abs(across) < Math.max(halfHeight, minReach);
        if (isInRange && isWithin(row.width / 2, row.height * 0.3)) {
          const distances = [row.width / 2 + along, row.width / 2 - along, across].map(
            (distance) => distance / DETECTOR_UNIT,
          );
          [1, ...distances, Math.log(row.height / DETECTOR_UNIT), row.angle].forEach(
            (value, channel) => {
              target[channel * CELL_COUNT + cell] = value;
            },
          );
        } else if (target[cell] === 0 && isWithin(row.width / 2 + 4, row.height * 0.45 + 2)) {
          target[cell] = IGNORED;
        }
      }
    });
  return target;
};

/**
 * Generates one tile and the detector's expected output for it.
 * @param {import('../scene/random.mjs').Random} random
 * @param {import('@napi-rs/canvas').Image[]} backgrounds
 * @returns {Promise<{ pixels: Uint8Array, target: Float32Array }>}
 */
export const generateDetectorSample = async (random, backgrounds) => {
  const device = random.chance(0.78) ? { ...pickDevice(random), isOn: random.chance(0.96) } : null;
  const { min, max } = DETECTOR_HEIGHT_RANGE;
  // Oversized digits are negatives: a coarser pyramid level finds them whole.
  const height = random.chance(0.07)
    ? random.logUniform(max * 1.4, max * 6)
    : random.logUniform(min, max);
  const rowWidth = (device?.rows[0].width ?? 3) * height;
  const isTightFrame = height > 12 && height <= max && random.chance(device ? 0.12 : 0.3);
  const size = isTightFrame
    ? {
        width: Math.ceil(rowWidth + height * random.logUniform(0.15, 2)),
        height: Math.ceil(height * random.logUniform(1.15, 2.8)),
      }
    : TILE_SIZE;
  const pose = {
    x: size.width / 2 + random.uniform(-0.45, 0.45) * Math.max(0, size.width - rowWidth),
    y: size.height / 2 + random.uniform(-0.35, 0.35) * (size.height - height),
    height,
    angle: !isTightFrame && random.chance(0.3) ? random.uniform(-0.55, 0.55) : random.normal(0.05),
    shear: random.normal(0.12),
  };
  const clutter = Array.from(
    { length: device ? random.integer(1, 3) : random.integer(0, 6) },
    () => ({
      x: random.uniform(0, size.width),
      y: random.uniform(0, size.height),
      size: random.logUniform(4, 30),
    }),
  );
  const image = await renderScene({ random, backgrounds, size, pose, clutter, device });

  const left = Math.round((TILE_SIZE.width - size.width) / 2);
  const top = Math.round((TILE_SIZE.height - size.height) / 2);
  const rows = (device?.isOn ? device.rows : [])
    .map((row) => ({
      ...toImagePoint(pose, (row.x + pose.shear * row.y) * height, row.y * height),
      width: row.width * height,
      height: row.height * height,
      angle: pose.angle,
    }))
    .filter((row) => row.x > 0 && row.x < size.width && row.y > 0 && row.y < size.height)
    .map((row) => ({ ...row, x: row.x + left, y: row.y + top }));
  const tile = {
    ...TILE_SIZE,
    x: TILE_SIZE.width / 2 - left,
    y: TILE_SIZE.height / 2 - top,
    angle: 0,
  };
  return {
    pixels: isTightFrame ? sampleRegion(image, tile, TILE_SIZE) : image.data,
    target: encodeTarget(rows),
  };
};
