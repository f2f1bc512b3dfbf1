import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_LOGINS, DEMO_PASSWORD } from './demoLogins.mjs';
import { checkServerPackages, readPorts } from './prerequisites.mjs';
import { seedOnce } from './seed/seedOnce.mjs';
import { ensureDatabase, getDatabaseUrl } from './services/database.mjs';
import { startInbox } from './services/inbox.mjs';
import { startMetro } from './services/metro.mjs';
import { getLoopbackUrl } from './services/ports.mjs';
import { startLivePreview } from './services/preview.mjs';
import {
  REPOSITORY_DIRECTORY,
  stopAllProcesses,
  waitUntilResponding,
} from './services/processes.mjs';
import { createServerEnvironment } from './services/server.mjs';
import { startWatchedServer } from './services/watchedServer.mjs';

const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.dev-data');
const LABEL_WIDTH = 28;

let isStopping = false;

const stopServices = async (errorMessage) => {
  if (isStopping) return;
  isStopping = true;
  if (errorMessage) console.error(errorMessage);
  await stopAllProcesses();
  process.exit(errorMessage ? 1 : 0);
};

const onOutput = (line, name) => {
  if (!isStopping && line.trim()) console.log(`[${name}] ${line}`);
};

const superviseProcess = (subprocess, url) => {
  subprocess.exit.then((exitCode) =>
    stopServices(`${subprocess.name} exited with code ${exitCode}.`),
  );
  return waitUntilResponding(subprocess, url);
};

const printSection = (title, rows) => {
  const lines = rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  console.log(['', title, ...lines].join('\n'));
};

const startServices = async () => {
  checkServerPackages();
  const ports = await readPorts();
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  await mkdir(DATA_DIRECTORY, { recursive: true });

  const serverUrl = getLoopbackUrl(ports.SERVER_PORT);
  const previewUrl = getLoopbackUrl(ports.PREVIEW_PORT);
  const metroUrl = getLoopbackUrl(ports.METRO_PORT);
  const inboxUrl = getLoopbackUrl(ports.INBOX_PORT);
  const environment = createServerEnvironment({
    databaseUrl,
    smtpPort: ports.SMTP_PORT,
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
  });

  console.log('Starting the server, Metro, the mail inbox and the preview…');
  const inbox = startInbox({
    port: ports.INBOX_PORT,
    smtpPort: ports.SMTP_PORT,
    mailDirectory: path.join(DATA_DIRECTORY, 'mail'),
    onOutput,
  });
  const metro = startMetro({ port: ports.METRO_PORT, onOutput });
  const preview = startLivePreview({ port: ports.PREVIEW_PORT, serverUrl, inboxUrl, onOutput });
  const backendStart = Promise.all([
    startWatchedServer({ port: ports.SERVER_PORT, environment, onOutput }),
    superviseProcess(inbox, inboxUrl),
  ]);
  await Promise.all([
    backendStart.then(() => seedOnce({ url: serverUrl, environment })),
    superviseProcess(metro, `${metroUrl}/status`),
    superviseProcess(preview, previewUrl),
  ]);

  printSection('Kantari is running. Ctrl-C stops it.', [
    ['Preview', previewUrl],
    ['Server', serverUrl],
    ['Metro', metroUrl],
    ['Mail inbox', inboxUrl],
  ]);
  printSection('Demo logins', [
    ...Object.values(DEMO_LOGINS).map(({ label, email }) => [label, email]),
    ['Password for all', DEMO_PASSWORD],
  ]);
};

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServices());

await startServices().catch((error) => stopServices(error.message));
