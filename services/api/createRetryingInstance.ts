import { type AxiosInstance, create } from 'axios';
import axiosRetry, { exponentialDelay, isIdempotentRequestError } from 'axios-retry';

const TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;

/** For a request whose duration grows with the number of records that it covers. */
export const BULK_REQUEST_OPTIONS = { timeout: 10 * 60_000 };

export function createRetryingInstance(): AxiosInstance {
  const instance = create({ timeout: TIMEOUT_MS });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: isIdempotentRequestError,
  });
  return instance;
}
