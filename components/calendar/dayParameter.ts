import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Returns the route parameter if it is a "yyyy-MM-dd" date in this century, and null otherwise. */
export function parseDayParameter(parameter = ''): string | null {
  return /^20\d\d-\d\d-\d\d$/.test(parameter) && isValid(parseISO(parameter)) ? parameter : null;
}
