import { pickAppearance } from './appearance.mjs';
import { pickGlyphStyle } from './glyphs.mjs';
import { layOutRow, pickDisplayText } from './row.mjs';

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

// A tare, a price or a total: above, below or beside the main row.
const pickSecondRow = (random, { style, taper }, mainRow) => {
  const text = pickDisplayText(random);
  const height = random.uniform(0.35, 1);
  const width = layOutRow(style, text, 0).width * height;
  const direction = random.pick([1, 1, -1]);
  const position = random.chance(0.25)
    ? {
        x: direction * ((mainRow.width + width) / 2 + random.uniform(1.4, 2.6)),
        y: (1 - height) / 2,
      }
    : { x: random.normal(0.5), y: direction * (0.5 + height / 2 + random.logUniform(0.15, 0.9)) };
  return placeRow({ style, taper, text, height, blankCellCount: 0, ...position });
};

/**
 * Picks a device: its appearance, its rows (the main row first) and the window around them.
 * @param {import('./random.mjs').Random} random
 * @returns {object}
 */
export const pickDevice = (random) => {
  const style = pickGlyphStyle(random);
  const taper = random.normal(random.chance(0.2) ? 0.25 : 0.08);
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
  if (random.chance(0.22)) rows.push(pickSecondRow(random, { style, taper }, rows[0]));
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
