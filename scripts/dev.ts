// Starts the API, the worker and Expo on their dev entry points.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

import { API_COMMAND, PREPARE_COMMAND, WORKER_COMMAND } from './serverCommands';
import { DEMO_MEMBER_EMAIL, DEMO_OWNER_EMAIL } from '../dev/logins';

const API_PORT = 8000;
const EXPO_PORT = 8081;

/** Returns the address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const host = findLanAddress();
process.env.PUBLIC_URL ??= `http://${host}:${API_PORT}`;

const preparation = spawnSync(PREPARE_COMMAND, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) process.exit(1);

console.log(`
  Browser preview     http://localhost:${EXPO_PORT}
  Development build   http://${host}:${EXPO_PORT}
  API                 http://localhost:${API_PORT}
  Outbox              http://localhost:${API_PORT}/dev
  Demo login          ${DEMO_OWNER_EMAIL} (the code appears in the outbox)
  Demo course member  ${DEMO_MEMBER_EMAIL} (choose "Taking a course?")
`);

concurrently(
  [
    {
      name: 'api',
      command: `${API_COMMAND} --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir larkline --reload-dir dev`,
    },
    { name: 'worker', command: WORKER_COMMAND },
    { name: 'expo', command: `expo start --dev-client --port ${EXPO_PORT} dev` },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
