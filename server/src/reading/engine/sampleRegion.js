import { toImagePoint } from './geometry.js';

/**
 * @typedef {object} RgbImage
 * @property {Uint8Array | Uint8ClampedArray} data Interleaved RGB, row by row.
 * @property {number} width
 * @property {number} height
 */

const MEAN_COLOR_GRID_SIZE = 12;

const getMeanColor = ({ data, width, height }) => {
  const color = [0, 0, 0];
  for (let row = 0.5; row < MEAN_COLOR_GRID_SIZE; row += 1) {
    for (let column = 0.5; column < MEAN_COLOR_GRID_SIZE; column += 1) {
      const x = Math.floor((column / MEAN_COLOR_GRID_SIZE) * width);
      const y = Math.floor((row / MEAN_COLOR_GRID_SIZE) * height);
      for (let channel = 0; channel < 3; channel += 1) {
        color[channel] += data[(y * width + x) * 3 + channel] / MEAN_COLOR_GRID_SIZE ** 2;
      }
    }
  }
  return color;
};

/**
 * Resamples a rotated region to an upright image: bilinear, with several taps per output pixel
 * when reducing. Whatever lies outside the image takes the image's mean colour.
 * @param {RgbImage} image
 * @param {import('./modelFormat.js').Region} region
 * @param {{ width: number, height: number }} size Output size.
 * @returns {Uint8Array} Interleaved RGB.
 */
export const sampleRegion = (image, region, size) => {
  const { data, width, height } = image;
  const fillColor = getMeanColor(image);
  const columnTapCount = Math.max(1, Math.round(region.width / size.width));
  const rowTapCount = Math.max(1, Math.round(region.height / size.height));
  const columnCount = size.width * columnTapCount;
  const rowCount = size.height * rowTapCount;
  const step = region.width / columnCount;
  const stepX = step * Math.cos(region.angle);
  const stepY = step * Math.sin(region.angle);
  const sums = new Float32Array(size.width * size.height * 3);

  const addTap = (target, x, y) => {
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
      for (let channel = 0; channel < 3; channel += 1) sums[target + channel] += fillColor[channel];
      return;
    }
    const left = Math.floor(x);
    const top = Math.floor(y);
    for (let channel = 0; channel < 3; channel += 1) {
      const upperIndex = (top * width + left) * 3 + channel;
      const lowerIndex = upperIndex + width * 3;
      const upper = data[upperIndex] + (data[upperIndex + 3] - data[upperIndex]) * (x - left);
      const lower = data[lowerIndex] + (data[lowerIndex + 3] - data[lowerIndex]) * (x - left);
      sums[target + channel] += upper + (lower - upper) * (y - top);
    }
  };

  for (let row = 0; row < rowCount; row += 1) {
    const across = ((row + 0.5) / rowCount - 0.5) * region.height;
    const start = toImagePoint(region, (step - region.width) / 2, across);
    const rowOffset = Math.floor(row / rowTapCount) * size.width;
    for (let column = 0; column < columnCount; column += 1) {
      const target = (rowOffset + Math.floor(column / columnTapCount)) * 3;
      addTap(target, start.x + column * stepX - 0.5, start.y + column * stepY - 0.5);
    }
  }

  const output = new Uint8Array(sums.length);
  for (let index = 0; index < sums.length; index += 1) {
    output[index] = sums[index] / (columnTapCount * rowTapCount) + 0.5;
  }
  return output;
};

/**
 * Centres an image on a larger one of its mean colour.
 * @param {RgbImage} image
 * @param {{ width: number, height: number }} size
 * @returns {{ data: Uint8Array, left: number, top: number }} The pixels and the image's offset.
 */
export const padImage = (image, size) => {
  const data = Buffer.alloc(size.width * size.height * 3, Uint8Array.from(getMeanColor(image)));
  const left = Math.floor((size.width - image.width) / 2);
  const top = Math.floor((size.height - image.height) / 2);
  const rowLength = image.width * 3;
  for (let row = 0; row < image.height; row += 1) {
    const pixels = image.data.subarray(row * rowLength, (row + 1) * rowLength);
    data.set(pixels, ((top + row) * size.width + left) * 3);
  }
  return { data, left, top };
};
