import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import moment from 'moment';
import { useSyncExternalStore } from 'react';

import { useAirplaneMode } from '../standIns/airplaneMode';
import './systemBars.css';

const subscribeToClock = (listener) => {
  const intervalId = setInterval(listener, 1000);
  return () => clearInterval(intervalId);
};

const getClockText = () => moment().format('HH:mm');

/**
 * Draws a status bar and a home indicator over the app, and gives the app their safe-area insets.
 * @returns {import('react').ReactNode}
 */
export const SystemBars = () => {
  const clockText = useSyncExternalStore(subscribeToClock, getClockText);
  const networkIconNames = useAirplaneMode() ? ['airplane'] : ['signal-cellular-3', 'wifi'];

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-clock={clockText}>
        {[...networkIconNames, 'battery'].map((name) => (
          <MaterialDesignIcons key={name} name={name} size={17} color="currentColor" />
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
};
