import { createRoot } from 'react-dom/client';

import '../../global.css';
import App from '../../src/App';
import { SystemBars } from './frame/SystemBars';
import { adapters } from './standIns';
import { setAirplaneMode } from './standIns/airplaneMode';

// Outside the phone frame there is no switch, so the console and the tests call this function.
window.setAirplaneMode = setAirplaneMode;

const hasSystemBars = new URLSearchParams(window.location.search).has('systemBars');

createRoot(document.getElementById('root')).render(
  <>
    <App adapters={adapters} />
    {hasSystemBars && <SystemBars />}
  </>,
);
