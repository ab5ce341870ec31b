import uuid from 'react-native-uuid';

/** Returns a client id. The server answers a repeated create with the same record. */
export function createId(): string {
  return uuid.v4();
}
