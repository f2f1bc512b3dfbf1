import { createRectangle, createSegments } from './glyphs.mjs';

// Seven rows of five dots. Each base-32 digit is the bit mask of one row.
const ROW_MASKS_BY_CHARACTER = {
  0: 'ehhhhhe',
  1: '4c4444e',
  2: 'eh1248v',
  3: 'v2421he',
  4: '26aiv22',
  5: 'vgu11he',
  6: '68guhhe',
  7: 'v124888',
  8: 'ehhehhe',
  9: 'ehhf12c',
  '-': '000v000',
  ' ': '0000000',
};
const ALTERNATE_ROW_MASKS = { 0: 'ehjlphe', 3: 'eh161he', 6: 'ehguhhe', 9: 'ehhf1he' };

/**
 * Builds one cell of a dot-matrix display, in the form that createSegments returns.
 * @param {object} style
 * @param {string} character
 * @returns {{ polygon: import('./glyphs.mjs').Polygon, isLit: boolean }[]}
 */
export const createDots = (style, character) => {
  const rowMasks =
    (style.isRounded && ALTERNATE_ROW_MASKS[character]) || ROW_MASKS_BY_CHARACTER[character];
  if (!rowMasks) return createSegments(style, character);
  const pitch = style.width / 5;
  return [...rowMasks].flatMap((mask, row) =>
    [...parseInt(mask, 32).toString(2).padStart(5, '0')].map((bit, column) => ({
      polygon: createRectangle(
        column * pitch,
        row / 7,
        (column + 1) * pitch - style.gap,
        (row + 1) / 7 - style.gap,
      ),
      isLit: bit === '1',
    })),
  );
};
