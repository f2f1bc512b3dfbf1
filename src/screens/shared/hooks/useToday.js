import { getLocalDay } from '@kantari/core';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { selectTimeZone } from '../../../redux/selectors/session';
import { useAdapters } from '../../../utils/adaptersContext';

const CHECK_INTERVAL_MS = 30_000;

const subscribeToClock = (onTick) => {
  const timerId = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timerId);
};

/** @returns {string} The current day in the company's time zone. It changes at midnight. */
export const useToday = () => {
  const { clock } = useAdapters();
  const timeZone = useSelector(selectTimeZone);
  return useSyncExternalStore(subscribeToClock, () => getLocalDay(clock.now(), timeZone));
};
