import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'airplaneMode';

/** @returns {boolean} */
export const isAirplaneModeOn = () => localStorage.getItem(STORAGE_KEY) === 'true';

/** @param {boolean} isOn */
export const setAirplaneMode = (isOn) => {
  localStorage.setItem(STORAGE_KEY, String(isOn));
  // The browser sends this event to every document of the origin except the one that wrote.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
};

/**
 * @param {() => void} listener
 * @returns {() => void} The function that unsubscribes.
 */
export const subscribeToAirplaneMode = (listener) => {
  const handleStorageEvent = (event) => {
    if (event.key === STORAGE_KEY) listener();
  };
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
};

/** @returns {boolean} */
export const useAirplaneMode = () =>
  useSyncExternalStore(subscribeToAirplaneMode, isAirplaneModeOn);
