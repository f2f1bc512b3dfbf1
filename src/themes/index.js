// The palette is JSON so that tailwind.config.js, which Node loads as CommonJS, can read it too.
import colors from './colors.json';

export { colors };

/** @typedef {keyof typeof colors} ColorName */
/** @typedef {keyof typeof tones} Tone */

// Android selects a font by file name, so each weight is a family and fontWeight is never set.
export const fontFamilies = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semibold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
};

// maxScale limits the system text size: the larger a variant is, the less it needs to grow.
export const textVariants = {
  display: { fontSize: 46, lineHeight: 56, weight: 'bold', maxScale: 1.15, tabular: true },
  headline: { fontSize: 36, lineHeight: 44, weight: 'bold', maxScale: 1.2, tabular: true },
  largeTitle: { fontSize: 26, lineHeight: 34, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.5 },
  value: { fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 1.9, tabular: true },
  largeButton: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.5 },
  button: { fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 1.6 },
  input: { fontSize: 17, lineHeight: 22, weight: 'medium', maxScale: 1.8 },
  rowTitle: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'bold', maxScale: 2 },
  body: { fontSize: 15, lineHeight: 22, weight: 'medium', maxScale: 2 },
  detail: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'medium', maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 16, weight: 'medium', maxScale: 1.2 },
};

/** A status is never told by colour alone, so each tone has a default icon. */
export const tones = {
  info: { color: 'text', surfaceClassName: 'bg-card', icon: 'information-outline' },
  success: { color: 'success', surfaceClassName: 'bg-successSurface', icon: 'check' },
  warning: { color: 'warning', surfaceClassName: 'bg-warningSurface', icon: 'alert-outline' },
  danger: { color: 'danger', surfaceClassName: 'bg-dangerSurface', icon: 'alert-circle-outline' },
};

export const avatarColors = ['#1F6F8B', '#6B4FA0', '#2E7356', '#8A5A2B', '#4A5F7A', '#96456B'];

export const floatingShadow = { boxShadow: '0 3px 10px rgba(0, 58, 96, 0.22)' };
