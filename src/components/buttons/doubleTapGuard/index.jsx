import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches briefly after it mounts and whenever `layoutKey` changes, so that the second tap
 * of a double tap cannot reach a button that has just appeared under the thumb.
 * @param {{layoutKey?: string, children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
const DoubleTapGuard = ({ layoutKey = '', children }) => {
  const [settledKey, setSettledKey] = useState(null);

  useEffect(() => {
    const timerId = setTimeout(() => setSettledKey(layoutKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [layoutKey]);

  return <View pointerEvents={settledKey === layoutKey ? 'auto' : 'none'}>{children}</View>;
};

export default DoubleTapGuard;
