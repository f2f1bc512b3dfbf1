import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches a thunk whenever it changes. The previous value stays until the next one arrives.
 * @template Value
 * @param {import('../../../redux/store').Thunk<Value> | null} thunk Memoised. Null loads nothing.
 * @returns {{value: Value | undefined, error: Error | undefined, isLoading: boolean, reload: () => Promise<void>}}
 */
export const useThunkResult = (thunk) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({ thunk: null });
  const latestRequestRef = useRef(null);

  const reload = useCallback(async () => {
    if (!thunk) return;
    const request = dispatch(thunk);
    latestRequestRef.current = request;
    const [{ value, reason }] = await Promise.allSettled([request]);
    if (latestRequestRef.current === request) setResult({ thunk, value, error: reason });
  }, [dispatch, thunk]);

  useEffect(() => {
    reload();
    return () => {
      latestRequestRef.current = null;
    };
  }, [reload]);

  const isCurrent = result.thunk === thunk;
  return {
    value: thunk ? result.value : undefined,
    error: isCurrent ? result.error : undefined,
    isLoading: thunk !== null && !isCurrent,
    reload,
  };
};
