import sharp from 'sharp';

const CELL_HEIGHT = 560;
const LABEL_HEIGHT = 40;
const GAP = 16;
const SHEET_WIDTH = 3700;

const renderLabel = ({ stateName, language, variant, defects }, width) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}"
      font-family="sans-serif" font-size="13" fill="${defects.length > 0 ? '#A31515' : '#003A60'}">
      <text y="14" font-weight="bold">${stateName}</text><text y="32">${language} ${variant}</text>
    </svg>`,
  );

/**
 * Writes labelled thumbnails into one image. The pictures of a state are adjacent, and the label of
 * a picture with a defect is red.
 * @param {import('./captureArea.mjs').Picture[]} pictures
 * @param {string} outputPath
 * @returns {Promise<void>}
 */
export const writeContactSheet = async (pictures, outputPath) => {
  const getStateIndex = (picture) =>
    pictures.findIndex(({ stateName }) => stateName === picture.stateName);
  const rowHeight = LABEL_HEIGHT + CELL_HEIGHT + GAP;
  const layers = [];
  let left = GAP;
  let top = GAP;

  for (const picture of pictures.toSorted((a, b) => getStateIndex(a) - getStateIndex(b))) {
    const { data, info } = await sharp(picture.filePath)
      .resize({ height: CELL_HEIGHT })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    if (left + width > SHEET_WIDTH) {
      left = GAP;
      top += rowHeight;
    }
    layers.push(
      { input: renderLabel(picture, width), left, top },
      { input: data, raw: { width, height, channels }, left, top: top + LABEL_HEIGHT },
    );
    left += width + GAP;
  }

  await sharp({
    create: { width: SHEET_WIDTH, height: top + rowHeight, channels: 3, background: '#DDE4E9' },
  })
    .composite(layers)
    .toFile(outputPath);
};
