import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * @param {number} port
 * @param {string} [protocol]
 * @returns {string}
 */
export const getLoopbackUrl = (port, protocol = 'http') => `${protocol}://${LOOPBACK_HOST}:${port}`;

/**
 * Binds a loopback port and releases it. Rejects with `EADDRINUSE` if the port is taken.
 * @param {number} port
 * @returns {Promise<number>} The port that was bound.
 */
export const probePort = async (port) => {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
};

/** @returns {Promise<number>} */
export const findFreePort = () => probePort(0);
