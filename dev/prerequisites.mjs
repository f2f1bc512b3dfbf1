import { existsSync } from 'node:fs';
import path from 'node:path';

import { probePort } from './services/ports.mjs';
import { SERVER_DIRECTORY } from './services/server.mjs';

const DEFAULT_PORTS = {
  SERVER_PORT: 3000,
  PREVIEW_PORT: 5173,
  METRO_PORT: 8081,
  INBOX_PORT: 1080,
  SMTP_PORT: 1025,
};
const MAX_PORT = 65_535;

/** Throws unless the server's packages are installed. */
export const checkServerPackages = () => {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/.bin/swc'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
};

/**
 * Reads each port from its environment variable, and throws unless it is free.
 * @returns {Promise<typeof DEFAULT_PORTS>}
 */
export const readPorts = async () => {
  const ports = {};
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = Number(process.env[name] || defaultPort);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
      throw new Error(`${name} must be from 1 to ${MAX_PORT}, received "${process.env[name]}".`);
    }
    const otherName = Object.keys(ports).find((key) => ports[key] === port);
    if (otherName)
      throw new Error(`${otherName} and ${name} are both ${port}. Change one of them.`);

    ports[name] = await probePort(port).catch((error) => {
      throw new Error(
        `Port ${port} is not available (${error.code}). Stop the program that uses it, or set ${name} to another port.`,
      );
    });
  }
  return ports;
};
