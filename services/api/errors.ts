import { HttpStatusCode, isAxiosError } from 'axios';
import i18next, { t } from 'i18next';

import { ENGLISH } from '@/locales/en';

import type { ErrorResponse } from './generated';

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): string {
  if (isNetworkError(error)) return 'network';
  // The body size limit answers in plain text.
  const isTooLarge = getErrorStatus(error) === HttpStatusCode.PayloadTooLarge;
  return getErrorBody(error)?.code ?? (isTooLarge ? 'too_large' : 'unknown');
}

/** Returns the user text that a locale file lists under `errors.<code>`. */
export function findErrorText(code: string): string | undefined {
  return Object.keys(ENGLISH)
    .map((namespace): string | undefined =>
      i18next.getResource(i18next.language, namespace, `errors.${code}`),
    )
    .find(Boolean);
}

export function getErrorMessage(error: unknown): string {
  return findErrorText(getErrorCode(error)) ?? t('errors.unknown');
}

/** Returns the user text for each request field that the server refused. */
export function getFieldErrors(error: unknown): Record<string, string> {
  const codes = Object.entries(getErrorBody(error)?.fields ?? {});
  return Object.fromEntries(
    codes.map(([field, code]) => [field, findErrorText(code) ?? t('form.invalid')]),
  );
}

function getErrorBody(error: unknown): Partial<ErrorResponse> | undefined {
  return isAxiosError<ErrorResponse>(error) ? error.response?.data : undefined;
}
