import { PageSizes, rgb } from 'pdf-lib';

/** Files in `@kantari/core/fonts`, by weight. */
export const FONT_FILE_NAMES = { regular: 'Manrope-Medium.ttf', bold: 'Manrope-Bold.ttf' };

const parseColor = (hex) => rgb(...hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255));

export const COLORS = {
  text: parseColor('#003A60'),
  textSecondary: parseColor('#33617C'),
  header: parseColor('#92DDF6'),
  sectionHeader: parseColor('#C5EDFA'),
  card: parseColor('#DDF3FF'),
  divider: parseColor('#E5EBEF'),
  white: parseColor('#FFFFFF'),
  success: parseColor('#146C3A'),
  successSurface: parseColor('#DFF5E6'),
  warning: parseColor('#8A5200'),
  warningSurface: parseColor('#FFF1D6'),
  danger: parseColor('#A31515'),
  dangerSurface: parseColor('#FDE4E1'),
};

const [width, height] = PageSizes.A4;
const margin = 40;

/** Lengths are in points. */
export const PAGE = { width, height, margin, contentWidth: width - 2 * margin };

export const TEXT_STYLES = {
  body: { weight: 'regular', size: 9, color: COLORS.text, align: 'left' },
  bold: { weight: 'bold' },
  label: { size: 8, color: COLORS.textSecondary },
  heading: { weight: 'bold', size: 11.5 },
  title: { weight: 'bold', size: 18 },
  headline: { weight: 'bold', size: 24 },
};
