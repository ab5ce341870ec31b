/** The server's limit on a name, a title and other single-line text. */
export const MAX_SHORT_TEXT_LENGTH = 200;
/** The server's limit on a description and other multi-line text. */
export const MAX_LONG_TEXT_LENGTH = 20_000;
export const MAX_URL_LENGTH = 2000;
