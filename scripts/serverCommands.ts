const POETRY_RUN = 'poetry -C server run';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/larkline';
export const PREPARE_COMMAND = `${POETRY_RUN} python -m dev.prepare`;
export const API_COMMAND = `${POETRY_RUN} uvicorn dev.main:app --no-access-log --timeout-graceful-shutdown 2`;
export const WORKER_COMMAND = `${POETRY_RUN} celery --quiet --app dev.worker worker --beat --pool threads --concurrency 6 --loglevel warning`;
