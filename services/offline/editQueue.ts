import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';
import { HttpStatusCode, isAxiosError } from 'axios';

import { getErrorCode, getErrorStatus } from '@/services/api/errors';
import { getContactOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/services/api/queryClient';

import type { ContactCopy } from './contactCopy';
import { type ContactEdit, type EditResult, sendContactEdit } from './contactEdits';
import type { EditLog, LoggedEdit } from './editLog';

// After this long without an answer, the user carries on and the edit waits on the device.
const FOREGROUND_TIMEOUT_MS = 4000;
// An edit that keeps failing with status 500 must not block the edits behind it.
const MAX_INTERNAL_ERROR_RETRY_COUNT = 2;
const TRANSIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

function shouldRetry(failureCount: number, error: unknown): boolean {
  const status = getErrorStatus(error);
  if (status === HttpStatusCode.InternalServerError)
    return failureCount < MAX_INTERNAL_ERROR_RETRY_COUNT;
  return (
    isAxiosError(error) &&
    (status === undefined ||
      status > HttpStatusCode.InternalServerError ||
      TRANSIENT_STATUSES.includes(status))
  );
}

/** Sends the edits of one workspace as mutations, one at a time and in order. */
export class EditQueue {
  private restoration: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly log: EditLog,
    private readonly contactCopy: ContactCopy,
  ) {}

  /** Resumes the edits that an earlier run of the app left unsent. */
  startSending(): Promise<void> {
    this.isStopped = false;
    this.restoration ??= this.log.restoreEntries().then(() => {
      const waitingEntries = this.log.entries
        .getValue()
        .filter((entry) => entry.status === 'waiting');
      waitingEntries.forEach((entry) => void this.sendEntry(entry));
    });
    return this.restoration;
  }

  /** Leaves unsent edits in the log, so that they are never sent with another user's session. */
  stopSending(): void {
    this.isStopped = true;
  }

  /** Resolves once `edit` is saved on the server or the device. Rejects if the server refuses it at once. */
  async submitEdit(edit: ContactEdit): Promise<void> {
    await this.restoration;
    const mustWait =
      !onlineManager.isOnline() ||
      this.log.entries.getValue().some(({ status }) => status === 'waiting');
    const entry = await this.log.appendEntry(edit, { status: mustWait ? 'waiting' : 'sending' });
    const delivery = this.sendEntry(entry);
    if (mustWait) return;

    let timer: ReturnType<typeof setTimeout>;
    const timeout = new Promise((resolve) => (timer = setTimeout(resolve, FOREGROUND_TIMEOUT_MS)));
    await Promise.race([delivery, timeout]).finally(() => clearTimeout(timer));
    if (this.log.getStatus(entry) === 'sending')
      await this.log.updateEntry(entry, { status: 'waiting' });
  }

  private async sendEntry(entry: LoggedEdit): Promise<void> {
    const mutation = new MutationObserver(this.queryClient, {
      // Mutations of one scope run in series.
      scope: { id: entry.edit.contact.workspaceId },
      networkMode: 'online',
      retry: shouldRetry,
      meta: { showsErrorInline: true, skipsRefetch: true },
      mutationFn: () =>
        this.isStopped
          ? Promise.reject(new Error('EditQueue is stopped'))
          : sendContactEdit(entry.edit),
    });
    await mutation.mutate().then(
      (result) => this.recordResult(entry, result),
      (error: unknown) => this.recordRefusal(entry, error),
    );
  }

  private async recordResult(entry: LoggedEdit, { record, conflict }: EditResult): Promise<void> {
    if (this.isStopped) return;
    if (record)
      this.queryClient.setQueryData(
        getContactOptions({ path: { contact_id: record.id } }).queryKey,
        record,
      );
    const refetch = invalidateTopics(this.queryClient, ['contacts', 'timeline']);
    if (record && conflict) {
      await this.log.updateEntry(entry, { status: 'conflict', serverContact: record });
    } else {
      await this.log.updateEntry(entry, { status: 'applied' });
      void refetch.then(() => this.log.removeEntry(entry));
    }
    if (record) await this.contactCopy.saveContact(record);
  }

  private async recordRefusal(entry: LoggedEdit, error: unknown): Promise<void> {
    if (this.isStopped) return;
    if (this.log.getStatus(entry) === 'sending') {
      await this.log.removeEntry(entry);
      throw error;
    }
    await this.log.updateEntry(entry, { status: 'rejected', errorCode: getErrorCode(error) });
  }
}
