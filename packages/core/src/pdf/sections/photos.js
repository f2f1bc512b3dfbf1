import { hasPhoto } from '../../attention.js';
import { createBox, createImage, createRow, createStack } from '../layout.js';
import { COLORS, PAGE, TEXT_STYLES } from '../theme.js';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 10;
const FRAME_WIDTH = (PAGE.contentWidth - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT;
const MIN_FRAME_HEIGHT = 56;
// Four rows fit on a page.
const MAX_FRAME_HEIGHT = 144;

const createFrame = ({ wording, createText }, weighing, image, minHeight) => {
  if (image) {
    const style = { paddingX: 0, paddingY: 0, minHeight, backgroundColor: COLORS.divider };
    return createBox(createImage(image, minHeight), style);
  }
  const [text, color, backgroundColor] = hasPhoto(weighing)
    ? [wording.photoUnavailable, COLORS.textSecondary, COLORS.divider]
    : [wording.noPhoto, COLORS.warning, COLORS.warningSurface];
  const style = { paddingX: 10, paddingY: 0, minHeight, backgroundColor };
  return createBox(createText(text, { color, align: 'center' }), style);
};

const createPhotoRow = (context, weighings, images) => {
  const { wording, createText, formatKg } = context;
  const rowImages = weighings.map(({ photoChecksum }) => images.get(photoChecksum));
  const frameHeight = Math.max(
    MIN_FRAME_HEIGHT,
    ...rowImages.map((image) => image?.scaleToFit(FRAME_WIDTH, MAX_FRAME_HEIGHT).height ?? 0),
  );
  const figures = weighings.map((weighing, index) => {
    const caption = `${wording.bin} ${weighing.seq} · ${wording.gross} ${formatKg(weighing.grossKg)}`;
    const frame = createFrame(context, weighing, rowImages[index], frameHeight);
    return createStack([frame, createText(caption)], 2);
  });
  const row = createRow(figures, Array(COLUMN_COUNT).fill(1), COLUMN_GAP);
  return createBox(row, { paddingX: 0, paddingY: 4 });
};

/**
 * @param {import('../context.js').Context} context
 * @param {Map<string, import('pdf-lib').PDFImage | undefined>} images By checksum.
 * @returns {import('../pagination.js').Section} One captioned frame for each bin.
 */
export const createPhotoSection = (context, images) => {
  const { weighings } = context.receipt;
  const rows = [];
  for (let start = 0; start < weighings.length; start += COLUMN_COUNT) {
    rows.push(createPhotoRow(context, weighings.slice(start, start + COLUMN_COUNT), images));
  }
  return { heading: context.createText(context.wording.photos, TEXT_STYLES.heading), rows };
};
