import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Returns the route parameter if it is a "yyyy-MM-dd" date in this century, and null otherwise. */
export function parseDayParameter(parameter = ''): string | null {
  return /^20\d\d-\d\d-\d\d$/.test(parameter) && isValid(parseISO(parameter)) ? parameter : null;
}

/** Returns the route parameter if it is an "HH:mm" time, and null otherwise. */
export function parseTimeParameter(parameter = ''): string | null {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(parameter) ? parameter : null;
}
