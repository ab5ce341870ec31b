import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ContactResponse } from '@/services/api/generated';
import { ObservableValue } from '@/utils/ObservableValue';

import type { ContactEdit } from './contactEdits';
import { readEntries } from './storage';

const FORMAT_VERSION = 1;

type EditState =
  /** Its first request is in flight, and the user is waiting for the result. */
  | { status: 'sending' }
  /** Saved on the device until the server can be reached. */
  | { status: 'waiting' }
  /** Accepted. It stays in memory until the screens have refetched. */
  | { status: 'applied' }
  | { status: 'rejected'; errorCode: string }
  | { status: 'conflict'; serverContact: ContactResponse };

export type LoggedEdit = {
  formatVersion: typeof FORMAT_VERSION;
  sequenceNumber: number;
  edit: ContactEdit;
} & EditState;

export function needsAttention({ status }: LoggedEdit): boolean {
  return status === 'rejected' || status === 'conflict';
}

/** The edits that the server has not accepted, one AsyncStorage key each. They never expire. */
export class EditLog {
  readonly entries = new ObservableValue<LoggedEdit[]>([]);
  private readonly keyPrefix: string;
  private lastSequenceNumber = 0;

  constructor(storagePrefix: string) {
    this.keyPrefix = `${storagePrefix}edit/`;
  }

  async restoreEntries(): Promise<void> {
    const stored = (await readEntries(this.keyPrefix)).map(
      ([, json]) => JSON.parse(json) as LoggedEdit,
    );
    this.lastSequenceNumber = stored.at(-1)?.sequenceNumber ?? 0;
    // The app was killed during the request of a `sending` entry.
    this.entries.setValue(
      stored.map((entry) => (entry.status === 'sending' ? { ...entry, status: 'waiting' } : entry)),
    );
  }

  async appendEntry(edit: ContactEdit, state: EditState): Promise<LoggedEdit> {
    this.lastSequenceNumber += 1;
    const entry: LoggedEdit = {
      formatVersion: FORMAT_VERSION,
      sequenceNumber: this.lastSequenceNumber,
      edit,
      ...state,
    };
    await AsyncStorage.setItem(this.getKey(entry), JSON.stringify(entry));
    this.entries.setValue([...this.entries.getValue(), entry]);
    return entry;
  }

  getStatus({ sequenceNumber }: LoggedEdit): EditState['status'] | undefined {
    return this.entries.getValue().find((entry) => entry.sequenceNumber === sequenceNumber)?.status;
  }

  async updateEntry(entry: LoggedEdit, state: EditState): Promise<void> {
    const updated = { ...entry, ...state };
    this.entries.setValue(
      this.entries
        .getValue()
        .map((other) => (other.sequenceNumber === entry.sequenceNumber ? updated : other)),
    );
    if (state.status === 'applied') await AsyncStorage.removeItem(this.getKey(entry));
    else await AsyncStorage.setItem(this.getKey(entry), JSON.stringify(updated));
  }

  async removeEntry(entry: LoggedEdit): Promise<void> {
    this.entries.setValue(
      this.entries.getValue().filter((other) => other.sequenceNumber !== entry.sequenceNumber),
    );
    await AsyncStorage.removeItem(this.getKey(entry));
  }

  private getKey({ sequenceNumber }: LoggedEdit): string {
    return `${this.keyPrefix}${String(sequenceNumber).padStart(9, '0')}`;
  }
}
