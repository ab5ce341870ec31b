import { type AxiosInstance, create } from 'axios';
import axiosRetry, { exponentialDelay, isIdempotentRequestError } from 'axios-retry';

const TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;

export function createRetryingInstance(): AxiosInstance {
  const instance = create({ timeout: TIMEOUT_MS });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    retryCondition: isIdempotentRequestError,
  });
  return instance;
}
