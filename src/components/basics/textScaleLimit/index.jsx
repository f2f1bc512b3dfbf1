import { createContext } from 'react';

export const TextScaleLimitContext = createContext(Infinity);

/**
 * Caps the system text size in a part that does not scroll, so that it leaves room for the rest.
 * @param {{maxScale?: number, children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
const TextScaleLimit = ({ maxScale = 1.3, children }) => (
  <TextScaleLimitContext value={maxScale}>{children}</TextScaleLimitContext>
);

export default TextScaleLimit;
