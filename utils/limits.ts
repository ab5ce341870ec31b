/** The server's limit on a name, a title and other single-line text. */
export const MAX_SHORT_TEXT_LENGTH = 200;
