import { once } from 'node:events';
import { createServer } from 'node:net';

import { runScript } from './support/processes.js';

const LENGTH_BYTE_COUNT = 4;

const encodeMessage = (type, body) => {
  const length = Buffer.alloc(LENGTH_BYTE_COUNT);
  length.writeInt32BE(LENGTH_BYTE_COUNT + body.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(body)]);
};

// AuthenticationOk, ReadyForQuery and a fatal ErrorResponse, which a busy process reads together.
const TERMINATED_HANDSHAKE = Buffer.concat([
  encodeMessage('R', '\0\0\0\0'),
  encodeMessage('Z', 'I'),
  encodeMessage('E', 'SFATAL\0C57P01\0Mterminating connection due to administrator command\0\0'),
]);

const database = createServer((socket) => {
  socket.once('data', () => socket.end(TERMINATED_HANDSHAKE));
});

beforeAll(() => once(database.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(database.close(), 'close'));

it('fails the query, not the process, when PostgreSQL ends a connection as it opens', async () => {
  const { output } = await runScript('reset-password', ['--email=eleni@mill.example'], {
    DATABASE_URL: `postgres://kantari@127.0.0.1:${database.address().port}/kantari`,
  });

  expect(output).toContain('Client has encountered a connection error');
  expect(output).not.toContain("Unhandled 'error' event");
});
