import { LOOPBACK_HOST } from './ports.mjs';
import { startProcess } from './processes.mjs';

/**
 * Starts the bundler that serves a debug build on a phone or an emulator.
 * @param {{port: number, onOutput: import('./processes.mjs').OutputListener}} options
 * @returns {import('./processes.mjs').Subprocess}
 */
export const startMetro = ({ port, onOutput }) =>
  startProcess({
    name: 'metro',
    args: [
      'node_modules/.bin/react-native',
      'start',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    onOutput,
  });
