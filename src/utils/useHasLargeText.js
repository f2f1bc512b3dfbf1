import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** @returns {boolean} True when the system text is too large for two texts to share a line. */
export const useHasLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
