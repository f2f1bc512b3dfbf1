import { useRef, useState } from 'react';

/**
 * Wraps a press handler so that presses are ignored while the promise that it returned is pending.
 * @param {() => unknown} [onPress] Called without the press event.
 * @returns {{ isPending: boolean, handlePress: () => Promise<void> }}
 */
export const useAsyncPress = (onPress) => {
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  const handlePress = async () => {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (typeof result?.then !== 'function') return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return { isPending, handlePress };
};
