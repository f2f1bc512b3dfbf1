import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** @returns {boolean} True on a short phone, where large controls and illustrations shrink. */
export const useIsCompact = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT;
