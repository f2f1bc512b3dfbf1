const CORNER_RADIUS = 4;

/**
 * @typedef {object} Block Content that has been measured.
 * @property {number} height
 * @property {(page: import('pdf-lib').PDFPage, left: number, top: number) => void} draw `top` is
 *   measured from the bottom of the page, like every PDF coordinate.
 */

/** @typedef {(width: number) => Block} Element Content that can be measured for a width. */

/**
 * Arranges elements from top to bottom.
 * @param {(Element | null | false | '')[]} elements Falsy entries are omitted.
 * @param {number} [gap]
 * @returns {Element}
 */
export const createStack =
  (elements, gap = 0) =>
  (width) => {
    const blocks = elements.filter(Boolean).map((element) => element(width));
    return {
      height: blocks.reduce((sum, block) => sum + block.height + gap, -gap),
      draw: (page, left, top) => {
        let blockTop = top;
        for (const block of blocks) {
          block.draw(page, left, blockTop);
          blockTop -= block.height + gap;
        }
      },
    };
  };

/**
 * Arranges elements from left to right.
 * @param {Element[]} elements May be fewer than the columns.
 * @param {number[]} columnRatios The relative width of each column.
 * @param {number} [gap]
 * @returns {Element}
 */
export const createRow =
  (elements, columnRatios, gap = 12) =>
  (width) => {
    const ratioSum = columnRatios.reduce((sum, ratio) => sum + ratio, 0);
    const unitWidth = (width - gap * (columnRatios.length - 1)) / ratioSum;
    const blocks = elements.map((element, index) => element(columnRatios[index] * unitWidth));
    return {
      height: Math.max(...blocks.map((block) => block.height)),
      draw: (page, left, top) => {
        let blockLeft = left;
        blocks.forEach((block, index) => {
          block.draw(page, blockLeft, top);
          blockLeft += columnRatios[index] * unitWidth + gap;
        });
      },
    };
  };

const getRoundedRectanglePath = (width, height, radius) =>
  [
    `M ${radius} 0`,
    `H ${width - radius} Q ${width} 0 ${width} ${radius}`,
    `V ${height - radius} Q ${width} ${height} ${width - radius} ${height}`,
    `H ${radius} Q 0 ${height} 0 ${height - radius}`,
    `V ${radius} Q 0 0 ${radius} 0 Z`,
  ].join(' ');

/**
 * Pads an element, and optionally draws a background behind it or a rule below it.
 * @param {Element} element
 * @param {object} style
 * @param {number} style.paddingX
 * @param {number} style.paddingY
 * @param {import('pdf-lib').Color} [style.backgroundColor]
 * @param {import('pdf-lib').Color} [style.ruleColor]
 * @param {number} [style.minHeight] A shorter element is centred vertically.
 * @returns {Element}
 */
export const createBox =
  (element, { paddingX, paddingY, backgroundColor, ruleColor, minHeight = 0 }) =>
  (width) => {
    const block = element(width - 2 * paddingX);
    const height = Math.max(block.height + 2 * paddingY, minHeight);
    return {
      height,
      draw: (page, left, top) => {
        if (backgroundColor) {
          const path = getRoundedRectanglePath(width, height, CORNER_RADIUS);
          page.drawSvgPath(path, { x: left, y: top, color: backgroundColor });
        }
        if (ruleColor) {
          page.drawRectangle({ x: left, y: top - height, width, height: 0.7, color: ruleColor });
        }
        block.draw(page, left + paddingX, top - (height - block.height) / 2);
      },
    };
  };

/**
 * Scales an image to fit, without cropping, and centres it horizontally.
 * @param {import('pdf-lib').PDFImage} image
 * @param {number} maxHeight
 * @returns {Element}
 */
export const createImage = (image, maxHeight) => (width) => {
  const size = image.scaleToFit(width, maxHeight);
  return {
    height: size.height,
    draw: (page, left, top) =>
      page.drawImage(image, { x: left + (width - size.width) / 2, y: top - size.height, ...size }),
  };
};
