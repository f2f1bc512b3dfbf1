import { containsPoint, scaleRegion, toImagePoint, toRegionOffset } from './geometry.js';
import { DETECTOR_STRIDE, DETECTOR_UNIT } from './modelFormat.js';
import { SCAN_SIDES, samplePyramid } from './pyramid.js';
import { padImage } from './sampleRegion.js';

/** @typedef {import('./modelFormat.js').Region & { score: number }} Row */

// Low, because a small display can score little in the scan and highly once it is enlarged.
const MIN_CELL_SCORE = 0.02;
const MAX_CELL_COUNT = 600;
const MAX_PROPOSAL_COUNT = 16;
const MIN_ROW_SCORE = 0.3;
const MAX_ROW_COUNT = 5;
const REFINEMENT_DIGIT_HEIGHT = 20;
// The detector halves its input four times.
const SIZE_MULTIPLE = 16;

const roundUpSize = (size) => Math.ceil(size / SIZE_MULTIPLE) * SIZE_MULTIPLE;
const compareScores = (first, second) => second.score - first.score;

const decodeCells = ({ data, dims: [, , rowCount, columnCount] }) => {
  const cellCount = rowCount * columnCount;
  const cells = [];
  for (let index = 0; index < cellCount; index += 1) {
    const score = 1 / (1 + Math.exp(-data[index]));
    if (score >= MIN_CELL_SCORE) {
      const [left, right, across] = [1, 2, 3].map(
        (channel) => data[channel * cellCount + index] * DETECTOR_UNIT,
      );
      const centre = {
        x: ((index % columnCount) + 0.5) * DETECTOR_STRIDE,
        y: (Math.floor(index / columnCount) + 0.5) * DETECTOR_STRIDE,
        angle: data[5 * cellCount + index],
      };
      cells.push({
        ...toImagePoint(centre, (right - left) / 2, -across),
        width: Math.max(1, left + right),
        height: Math.exp(data[4 * cellCount + index]) * DETECTOR_UNIT,
        angle: centre.angle,
        score,
        anchor: toImagePoint(centre, 0, -across),
        left,
        right,
      });
    }
  }
  return cells.sort(compareScores).slice(0, MAX_CELL_COUNT);
};

const isSameRow = (first, second) => {
  const { along, across } = toRegionOffset(first, second);
  return (
    Math.abs(across) < 0.4 * first.height &&
    Math.abs(along) < 0.4 * (first.width + second.width) &&
    Math.abs(Math.log(first.height / second.height)) < 0.5
  );
};

const groupByRow = (regions) => {
  const groups = [];
  for (const region of regions) {
    const group = groups.find(([first]) => isSameRow(first, region));
    if (group) group.push(region);
    else groups.push([region]);
  }
  return groups;
};

const mergeCells = (cells) => {
  const getMean = (getValue, getWeight = () => 1) => {
    const weights = cells.map((cell) => cell.score ** 2 * getWeight(cell));
    const weightedSum = cells.reduce(
      (sum, cell, index) => sum + weights[index] * getValue(cell),
      0,
    );
    return weightedSum / weights.reduce((sum, weight) => sum + weight);
  };
  const height = getMean((cell) => cell.height);
  const axis = {
    x: getMean((cell) => cell.anchor.x),
    y: getMean((cell) => cell.anchor.y),
    angle: getMean((cell) => cell.angle),
  };
  // A cell locates the nearer end of its row more precisely than the farther one.
  const locateEnd = (side, direction) =>
    getMean(
      (cell) => toRegionOffset(axis, cell.anchor).along + direction * cell[side],
      (cell) => 1 / (height / 2 + Math.abs(cell[side])) ** 2,
    );
  const left = locateEnd('left', -1);
  const right = locateEnd('right', 1);
  return {
    ...toImagePoint(axis, (left + right) / 2, 0),
    width: Math.max(1, right - left),
    height,
    angle: axis.angle,
    score: getMean((cell) => cell.score),
  };
};

const decodeRows = (output) => groupByRow(decodeCells(output)).map(mergeCells);

const scanLevel = async (runDetector, level, scale) => {
  const size = { width: roundUpSize(level.width + 32), height: roundUpSize(level.height + 32) };
  const { data, left, top } = padImage(level, size);
  return decodeRows(await runDetector([data], size)).map((row) =>
    scaleRegion({ ...row, x: row.x - left, y: row.y - top }, scale),
  );
};

// Detects the row again, upright and at the digit height where the detector is most precise.
const refineRow = async (runDetector, pyramid, row) => {
  const scale = row.height / REFINEMENT_DIGIT_HEIGHT;
  const size = { width: roundUpSize(Math.min(row.width / scale, 240) + 96), height: 80 };
  const tile = { ...row, width: size.width * scale, height: size.height * scale };
  const output = await runDetector([samplePyramid(pyramid, tile, size)], size);
  return decodeRows(output)
    .map((match) => scaleRegion(match, scale))
    .map((match) => ({
      ...match,
      ...toImagePoint(tile, match.x - tile.width / 2, match.y - tile.height / 2),
      angle: match.angle + tile.angle,
    }))
    .find((match) => containsPoint(match, row) || containsPoint(row, match));
};

const removeDuplicates = (rows) => groupByRow(rows.toSorted(compareScores)).map(([best]) => best);

/**
 * Proposes the rows of segment digits in a photo, the most likely first.
 * @param {import('./networks.js').Network} runDetector
 * @param {import('./pyramid.js').Pyramid} pyramid
 * @returns {Promise<Row[]>}
 */
export const detectRows = async (runDetector, pyramid) => {
  const rowsByLevel = await Promise.all(
    pyramid
      .filter(({ width, height }) => Math.max(width, height) <= SCAN_SIDES[0])
      .map((level) => scanLevel(runDetector, level, pyramid[0].width / level.width)),
  );
  const refinedRows = await Promise.all(
    removeDuplicates(rowsByLevel.flat())
      .slice(0, MAX_PROPOSAL_COUNT)
      .map((row) => refineRow(runDetector, pyramid, row)),
  );
  return removeDuplicates(refinedRows.filter((row) => row?.score >= MIN_ROW_SCORE)).slice(
    0,
    MAX_ROW_COUNT,
  );
};
