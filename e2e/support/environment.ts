import { DATABASE_URL } from '../../scripts/serverCommands';

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: databaseUrl.pathname.slice(1),
  PUBLIC_URL: API_URL,
};
